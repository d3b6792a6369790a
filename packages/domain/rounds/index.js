export * from './card.js';
export * from './edits.js';
export * from './handicap.js';
export * from './holes.js';
export * from './round.js';
export * from './schemas.js';
export * from './scores.js';
export * from './totals.js';

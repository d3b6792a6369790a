export * from './clubs.js';
export * from './shots.js';

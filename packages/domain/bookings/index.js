export * from './booking.js';
export * from './localTime.js';
export * from './passes.js';
export * from './schemas.js';

export * from './roundStats.js';
export * from './schemas.js';

export * from './distance.js';
export * from './projection.js';
export * from './units.js';

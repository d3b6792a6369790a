export * from './alignment.js';
export * from './constants.js';
export * from './modelBody.js';
export * from './modelPostures.js';
export * from './modelSwing.js';
export * from './skeleton.js';
export * from './videoLimits.js';

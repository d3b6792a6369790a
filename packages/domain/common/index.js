export * from './numbers.js';
export * from './protocol.js';
export * from './schemas.js';

export * from './holeMaps.js';
export * from './messages.js';
export * from './reading.js';
export * from './watchState.js';

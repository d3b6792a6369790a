export * from './distances.js';
export * from './gps.js';
export * from './hazards.js';
export { densifyPath } from './lineOfPlay.js';
export * from './target.js';

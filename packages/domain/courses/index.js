export * from './holes.js';
export * from './schemas.js';
export * from './scorecardCourse.js';

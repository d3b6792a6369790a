export * from './eventId.js';
export * from './leaderboard.js';
export * from './participants.js';
export * from './schemas.js';

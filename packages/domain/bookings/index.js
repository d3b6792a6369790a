export * from './booking.js';
export * from './localTime.js';
export * from './manualBooking.js';
export * from './passes.js';
export * from './schemas.js';

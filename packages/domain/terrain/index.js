export * from './elevation.js';

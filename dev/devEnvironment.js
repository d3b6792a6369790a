import path from 'node:path';
import { DEV_DATABASE_URL } from './database.js';

export const REPOSITORY_ROOT = path.join(import.meta.dirname, '..');

/** The variables of every process that `npm run dev` starts. The caller's own values win. */
export const DEV_ENVIRONMENT = {
  MEDIA_DIRECTORY: path.join(REPOSITORY_ROOT, '.data/media'),
  LOG_LEVEL: 'warn',
  PORT: '3000',
  RCT_METRO_PORT: '8081',
  PREVIEW_METRO_PORT: '8082',
  ...process.env,
  DATABASE_URL: DEV_DATABASE_URL,
};

import { describe, expect, test } from 'vitest';
import { readConfig } from '../../../lib/config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/pipit',
  MEDIA_DIRECTORY: '/media',
};

describe('readConfig', () => {
  test('treats an empty PORT as unset', () => {
    expect(readConfig({ ...REQUIRED_VARIABLES, PORT: '' }).port).toBe(3000);
  });

  test.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
    expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(
      `${name} is required`,
    );
  });
});

import { stat } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { hashPassword } from '../../../lib/secrets.js';

test('a file operation does not wait behind a burst of password hashes', async () => {
  const hashCount = 24;
  const hashes = [];
  const hashPromises = Array.from({ length: hashCount }, async () =>
    hashes.push(await hashPassword('fairway-finder')),
  );

  await Promise.race(hashPromises);
  await stat(import.meta.filename);
  const completedHashCount = hashes.length;
  await Promise.all(hashPromises);

  expect(completedHashCount).toBeLessThan(hashCount / 2);
});

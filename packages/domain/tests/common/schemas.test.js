import { describe, expect, test } from 'vitest';
import { createTextSchema, instantSchema } from '../../common/index.js';

describe('createTextSchema', () => {
  test('counts an emoji as one character', () => {
    expect(createTextSchema(2).parse('🏌🏌')).toBe('🏌🏌');
  });

  test.each([
    ['only spaces', '   '],
    ['a NUL character', 'a\0b'],
    ['an unpaired surrogate', 'a\uD83C'],
  ])('rejects text with %s', (_, text) => {
    expect(createTextSchema(10).safeParse(text).success).toBe(false);
  });
});

describe('instantSchema', () => {
  test('normalizes an offset to UTC', () => {
    expect(instantSchema.parse('2027-06-12T18:00:00+09:00')).toBe('2027-06-12T09:00:00.000Z');
  });

  test('rejects year 0, which PostgreSQL cannot store', () => {
    expect(instantSchema.safeParse('0000-01-01T00:00:00Z').success).toBe(false);
  });
});

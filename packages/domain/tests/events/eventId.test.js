import { describe, expect, test } from 'vitest';
import {
  buildJoinLink,
  EVENT_ID_ALPHABET,
  formatEventId,
  normalizeEventId,
  parseJoinLink,
} from '../../events/index.js';

describe('event IDs', () => {
  test('omit 0, O, 1, I and L', () => {
    expect(EVENT_ID_ALPHABET).not.toMatch(/[0O1IL]/);
  });

  test('ignore case, spaces and hyphens', () => {
    expect(normalizeEventId(' k7qm-4x td ')).toBe('K7QM4XTD');
  });

  test('are shown in two groups of four', () => {
    expect(formatEventId('K7QM4XTD')).toBe('K7QM 4XTD');
  });
});

describe('parseJoinLink', () => {
  test('finds the link inside an invitation', () => {
    expect(parseJoinLink(`Join us!\n${buildJoinLink('K7QM4XTD')}\nBring lunch`)).toBe('K7QM4XTD');
  });

  test('returns null for another link', () => {
    expect(parseJoinLink('pipit://settings')).toBeNull();
  });
});

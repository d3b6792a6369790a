import { describe, expect, test } from 'vitest';
import { formatCsv } from '../../../lib/csv.js';

describe('formatCsv', () => {
  test('keeps text that begins like a formula as text', () => {
    expect(formatCsv([['=1+1', '@home']])).toBe("\uFEFF'=1+1,'@home\r\n");
  });

  test('keeps a negative number as a number', () => {
    expect(formatCsv([[-2]])).toBe('\uFEFF-2\r\n');
  });

  test('quotes a semicolon, which some spreadsheets read as a separator', () => {
    expect(formatCsv([['a;=1+1']])).toBe('\uFEFF"a;=1+1"\r\n');
  });
});

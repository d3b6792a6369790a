import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  convertToInstant,
  getLocalDate,
  getLocalTime,
  getUtcOffset,
} from '../../bookings/index.js';

describe('convertToInstant', () => {
  test.each([
    ['2027-03-13', 'America/New_York', '2027-03-13T11:00:00.000Z'],
    ['2027-03-14', 'America/New_York', '2027-03-14T10:00:00.000Z'],
    ['2027-04-03', 'Pacific/Auckland', '2027-04-02T17:00:00.000Z'],
    ['2027-04-04', 'Pacific/Auckland', '2027-04-03T18:00:00.000Z'],
  ])('uses the offset in force at 06:00 on %s in %s', (date, timeZone, expected) => {
    expect(convertToInstant(date, '06:00', timeZone)).toBe(expected);
  });

  test('is the inverse of getLocalDate and getLocalTime in every time zone', async () => {
    const dates = fc
      .date({ min: new Date('2026-01-01'), max: new Date('2030-01-01'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10));
    const times = fc.constantFrom('05:30', '12:00', '20:59');
    const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

    await fc.assert(
      fc.property(dates, times, timeZones, (date, time, timeZone) => {
        const instant = convertToInstant(date, time, timeZone);

        expect([getLocalDate(instant, timeZone), getLocalTime(instant, timeZone)]).toEqual([
          date,
          time,
        ]);
      }),
      { seed: 18, numRuns: 2000 },
    );
  });
});

describe('getUtcOffset', () => {
  test.each([
    ['2027-06-12T02:54:00Z', 'Asia/Kolkata', '+05:30'],
    ['2027-03-13T11:00:00Z', 'America/New_York', '-05:00'],
    ['2027-03-14T10:00:00Z', 'America/New_York', '-04:00'],
    ['2027-04-03T18:00:00Z', 'Pacific/Auckland', '+12:00'],
    ['2027-01-08T09:00:00Z', 'Europe/London', '+00:00'],
  ])('at %s in %s is %s', (instant, timeZone, expected) => {
    expect(getUtcOffset(instant, timeZone)).toBe(expected);
  });
});

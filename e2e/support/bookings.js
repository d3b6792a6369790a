import { setTimeout } from 'node:timers/promises';
import { getSampleDate, SAMPLE_TIME_ZONE } from '@pipit/dev/standIns/fakeBookingProvider.js';
import { SEASON_LOGIN } from '@pipit/dev/testLogins.js';
import { convertToInstant } from '@pipit/domain/bookings';
import { createBooking } from '@pipit/server/tests/integration/bookings/factories.js';
import { createFinishedRound } from '@pipit/server/tests/support/factories.js';
import supertest from 'supertest';
import { getBackend, registerUser } from './backend.js';

const MIDNIGHT_MARGIN_MS = 120_000;

/** Waits past an imminent midnight at the sample courses, which would expire a pass during a test. */
export async function waitUntilDateIsStable() {
  const midnight = convertToInstant(getSampleDate(1), '00:00:01', SAMPLE_TIME_ZONE);
  const remainingMs = Date.parse(midnight) - Date.now();
  if (remainingMs < MIDNIGHT_MARGIN_MS) {
    await setTimeout(remainingMs);
  }
}

/** Registers a user who has played a round, so that Home has its Check in shortcut. */
export async function registerReturningUser() {
  const user = await registerUser({ displayName: 'Priya Raman' });
  await createFinishedRound(user, { holeCount: 9 });
  return user;
}

/** Adds a tee time `dayCount` days from today at the sample course with `sampleKey`. */
export function bookSampleCourse(user, sampleKey, dayCount = 0) {
  return createBooking(user, {
    courseId: getBackend().samples[sampleKey],
    date: getSampleDate(dayCount),
  });
}

export function scanBarcode(barcode) {
  return supertest(getBackend().url).post('/dev/scanner').send({ barcode }).expect(200);
}

/** Sets how the fake provider treats the partner account `login`. */
export function setProviderMode(login, mode) {
  return supertest(getBackend().url).put('/dev/booking-provider').send({ login, mode }).expect(200);
}

/** From Tee times, submits the partner's sign-in form. */
export async function linkPartner(phone, login, password = SEASON_LOGIN.password) {
  await phone.pressButton(/^Link TeeLark/);
  await phone.fillField('Email or username', login);
  await phone.fillField('Password', password);
  await phone.pressButton('Link account');
}

/** In the tee time form, chooses the course named `courseName`. */
export async function chooseBookingCourse(phone, courseName) {
  await phone.pressButton(/^Course:/);
  await phone.fillField('Course or town', courseName);
  await phone.pressButton(new RegExp(`^${courseName}`));
}

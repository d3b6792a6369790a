import { createAccountStandIns } from '@pipit/dev/standIns/accountStandIns.js';
import { generateToken } from '../../../lib/secrets.js';
import { buildHoles, STARTED_AT, UPDATED_AT } from '../../support/factories.js';

// Every ID and name that belongs to the owner contains "owner", so a leak shows in plain text.

const { externalServices, issueProof } = await createAccountStandIns();

export const EVENT_ID = 'K7QM4XTD';
export const BARCODE = '8564911426055581';
export const EMAIL = 'owner@example.com';
export const IDENTITY_PROOF = await issueProof('apple', { sub: 'subject', exp: 2 ** 40 });

/** The bearer token of each user, by user ID. */
export const TOKENS = {
  owner: generateToken(),
  player: generateToken(),
  gallery: generateToken(),
  nonmember: generateToken(),
};

export const SECRETS = {
  password: 'current-password',
  newPassword: 'replacement-password',
  resetCode: '90817263',
  checkinKey: generateToken(),
  partnerPassword: 'partner-password',
  partnerToken: generateToken(),
};

export const EXTERNAL_SERVICES = {
  ...externalServices,
  bookingProvider: {
    name: 'TeeSheet',
    link: ({ login, password }) =>
      password === SECRETS.partnerPassword
        ? { accountName: login, accessToken: SECRETS.partnerToken }
        : null,
    list: () => [],
  },
};

export const COURSE = { name: 'owner-links', lat: 52, lng: -1, holes: buildHoles(9) };

export const ROUND = {
  courseId: 'owner-course',
  teeSet: 'Standard',
  startHole: 1,
  holeCount: 9,
  startedAt: STARTED_AT,
  eventId: null,
  bookingId: 'owner-booking',
  holes: COURSE.holes,
  handicap: 12.4,
  teeRating: { courseRating: 35.5, slopeRating: 120 },
  scoringFormat: 'stableford',
  allowancePercent: 95,
  isCompetitionMode: false,
  guests: [{ id: 'owner-guest', displayName: 'owner-guest', handicap: 20 }],
};

export const SCORE = {
  strokes: 5,
  putts: 2,
  teeResult: 'left',
  obCount: 0,
  isPickedUp: false,
  updatedAt: UPDATED_AT,
};

export const CLUB = { label: 'owner-7i', type: 'iron', active: true, updatedAt: UPDATED_AT };

export const SHOT = {
  startLat: 0,
  startLng: 0,
  endLat: 0.001,
  endLng: 0.001,
  createdAt: STARTED_AT,
  updatedAt: UPDATED_AT,
  clubId: 'owner-club',
  roundId: 'owner-round',
  elevDiffM: 2,
};

export const EVENT = {
  name: 'Midsummer Cup',
  date: '2027-06-12',
  courseId: 'owner-course',
  holeCount: 9,
  startHole: 1,
  scoringFormat: 'net',
  allowancePercent: 95,
  requiresCompetitionMode: false,
  usesCountback: true,
};

export const BOOKING = {
  courseId: 'owner-course',
  date: '2027-06-12',
  time: '08:24',
  players: 4,
  timeZone: 'Europe/London',
};

export const STATS_FILTER = {
  startDate: '2027-01-01',
  endDate: '2027-12-31',
  timeZone: 'Europe/London',
  courseId: 'owner-course',
  holeCount: 9,
};

export function encodeCursor(...values) {
  return Buffer.from(values.join('|')).toString('base64url');
}

/** Returns the passwords, tokens and codes of this module that occur in `logLines`. */
export function listLoggedSecrets(logLines) {
  const { idToken, nonce } = IDENTITY_PROOF;
  const secrets = [...Object.values({ ...SECRETS, ...TOKENS }), idToken, nonce, BARCODE];
  const output = logLines.join('');
  return secrets.filter((secret) => output.includes(secret));
}

import { STARTED_AT, UPDATED_AT } from '../../support/factories.js';
import * as samples from './samples.js';

const { EMAIL: email, EVENT_ID, IDENTITY_PROOF, SECRETS, encodeCursor } = samples;
const { password, newPassword } = SECRETS;
const cursor = encodeCursor('2199-01-01T00:00:00.000Z', 'id');

/**
 * One row for each route: `[name, access, input]`. With `input`, which has every field that the
 * route reads, the request succeeds for the owner. `access` says who else may send it:
 *
 * - public: anyone
 * - scanner: the holder of the course's check-in key
 * - user: any signed-in user
 * - self: any signed-in user, who reaches only their own data
 * - member: the members of the owner's event
 * - organizer: nobody, and members are told that their role is wrong
 * - owner: nobody
 */
const ROUTE_ROWS = [
  ['GET /health', 'public'],
  ['GET /config', 'public'],
  [
    'POST /auth/register',
    'public',
    { body: { email: 'mina@example.com', password, displayName: 'Mina' } },
  ],
  ['POST /auth/email', 'public', { body: { email, password } }],
  [
    'POST /auth/social',
    'public',
    { body: { ...IDENTITY_PROOF, displayName: 'Mina' }, lenientField: 'displayName' },
  ],
  ['POST /auth/password-reset', 'public', { body: { email: 'unknown@example.com' } }],
  [
    'POST /auth/password-reset/confirm',
    'public',
    { body: { email, code: SECRETS.resetCode, newPassword } },
  ],
  ['DELETE /auth/session', 'self'],
  ['GET /me', 'self'],
  ['PATCH /me', 'self', { body: { displayName: 'Mina', units: 'm', handicap: 9.5 } }],
  ['DELETE /me', 'self', { body: { password } }],
  ['PUT /me/password', 'self', { body: { currentPassword: password, newPassword } }],
  ['GET /me/identities', 'self'],
  ['POST /me/identities', 'self', { body: { ...IDENTITY_PROOF, reauthentication: { password } } }],
  ['DELETE /me/identities/:provider', 'self'],
  ['GET /me/export', 'self'],
  ['GET /me/export/rounds.csv', 'self'],

  [
    'GET /courses',
    'self',
    { query: { q: 'links', lat: 52, lng: -1, isPlayed: false, cursor: encodeCursor(0) } },
  ],
  ['POST /courses', 'user', { body: { id: 'new-course', ...samples.COURSE } }],
  ['GET /courses/:id', 'member'],
  ['GET /courses/:id/thumbnail', 'member'],
  ['GET /courses/:id/holes/:holeNumber/video', 'member'],
  ['PUT /courses/:id/scorecard', 'member', { body: { holes: samples.COURSE.holes } }],

  ['GET /rounds', 'self', { query: { cursor } }],
  ['GET /rounds/:id', 'owner'],
  ['PUT /rounds/:id', 'owner', { body: samples.ROUND }],
  ['PATCH /rounds/:id', 'owner', { body: { status: 'abandoned', finishedAt: UPDATED_AT } }],
  ['DELETE /rounds/:id', 'owner'],
  ['PUT /rounds/:id/scores/:holeNumber', 'owner', { body: samples.SCORE }],
  ['PUT /rounds/:id/guests/:guestId/scores/:holeNumber', 'owner', { body: samples.SCORE }],

  ['GET /clubs', 'self'],
  ['PUT /clubs/:id', 'owner', { body: samples.CLUB }],
  ['GET /shots', 'self', { query: { roundId: 'owner-round', cursor } }],
  ['PUT /shots/:id', 'owner', { body: samples.SHOT }],
  ['DELETE /shots/:id', 'owner'],
  ['GET /stats', 'self', { query: samples.STATS_FILTER }],

  ['GET /events', 'self', { query: { cursor: encodeCursor('2199-01-01', 'id') } }],
  ['POST /events', 'member', { body: samples.EVENT }],
  ['GET /events/:id', 'user'],
  ['PATCH /events/:id', 'organizer', { body: { status: 'closed' } }],
  ['GET /events/:id/leaderboard', 'member'],
  ['GET /events/:id/cards/:participantId', 'member'],
  ['GET /events/:id/result.csv', 'member', { prerequisite: 'PATCH /events/:id' }],
  ['GET /events/:id/members', 'member'],
  ['POST /events/:id/members', 'user', { body: { role: 'player' } }],
  ['DELETE /events/:id/members/:userId', 'organizer'],
  ['GET /events/:id/removals', 'organizer'],
  ['DELETE /events/:id/removals/:userId', 'organizer'],
  ['GET /events/:id/messages', 'member', { query: { cursor: encodeCursor(100) } }],
  ['POST /events/:id/messages', 'member', { body: { id: 'new-message', text: 'Play well' } }],
  ['DELETE /events/:id/messages/:messageId', 'organizer'],
  ['GET /events/:id/reports', 'organizer'],
  ['PUT /events/:id/reports/:messageId', 'member'],
  ['DELETE /events/:id/reports/:messageId', 'organizer'],
  ['GET /blocks', 'self'],
  ['PUT /blocks/:userId', 'self'],
  ['DELETE /blocks/:userId', 'self'],

  ['GET /bookings', 'self'],
  ['PUT /bookings/:id', 'owner', { body: samples.BOOKING }],
  ['DELETE /bookings/:id', 'owner'],
  ['GET /booking-link', 'self'],
  ['PUT /booking-link', 'self', { body: { login: 'mina', password: SECRETS.partnerPassword } }],
  ['DELETE /booking-link', 'self'],
  ['POST /booking-link/refresh', 'self'],
  ['POST /checkins/redeem', 'scanner', { body: { barcode: samples.BARCODE } }],
  ['GET /checkins', 'self', { query: { cursor }, prerequisite: 'POST /checkins/redeem' }],
  ['GET /points', 'self'],

  ['POST /swings', 'self', { fileField: 'video', form: { id: 'new-swing' } }],
  ['GET /swings', 'self', { query: { cursor } }],
  ['GET /swings/:id', 'owner'],
  ['DELETE /swings/:id', 'owner'],
  ['POST /swings/:id/retry', 'owner'],
  ['GET /swings/:id/video', 'owner'],
  ['GET /swings/:id/skeleton', 'owner'],
  ['GET /swings/:id/stills/:phaseName', 'owner'],

  ['GET /rounds/:id/photo-cards', 'owner'],
  ['GET /photo-cards/:id/image', 'owner'],
  [
    'PUT /photo-cards/:id',
    'owner',
    {
      fileField: 'image',
      form: { roundId: 'owner-round', frameId: 'mascot', createdAt: STARTED_AT },
    },
  ],
  ['DELETE /photo-cards/:id', 'owner'],
];

/** The value of each path parameter. That of `:id` is listed under the path's first segment. */
const PARAMETER_VALUES = {
  bookings: 'owner-booking',
  clubs: 'owner-club',
  courses: 'owner-course',
  events: EVENT_ID,
  'photo-cards': 'owner-card',
  rounds: 'owner-round',
  shots: 'owner-shot',
  swings: 'owner-swing',
  guestId: 'owner-guest',
  holeNumber: 1,
  messageId: 'owner-message',
  participantId: 'owner',
  phaseName: 'top',
  provider: 'apple',
  userId: 'opponent',
};

export const ROUTES = ROUTE_ROWS.map(([name, access, input]) => {
  const [method, path] = name.split(' ');
  const params = [...path.matchAll(/:(\w+)/g)].map(([, key]) => [
    key,
    PARAMETER_VALUES[key === 'id' ? path.split('/')[1] : key],
  ]);
  return { name, access, method, path, params: Object.fromEntries(params), ...input };
});

/** One row for each socket event that the server handles. Each is for members only. */
export const SOCKET_EVENTS = [
  { name: 'join', body: { eventId: EVENT_ID, role: 'player' } },
  { name: 'chat:send', body: { eventId: EVENT_ID, id: 'new-message', text: 'Play well' } },
];

export function getRoute(name) {
  return ROUTES.find((route) => route.name === name);
}

export function listRoutes(...accessLevels) {
  return ROUTES.filter((route) => accessLevels.includes(route.access));
}

import { createCourse, createRound, createUser, UPDATED_AT } from './factories.js';

/** Creates an event as `organizer`, on a new course of par 4 holes unless `fields` has `courseId`. */
export async function createEvent(organizer, fields = {}) {
  const courseId = fields.courseId ?? (await createCourse(organizer)).id;
  const { body } = await organizer.api
    .post('/events')
    .send({ name: 'Midsummer Cup', date: '2027-06-12', ...fields, courseId })
    .expect(201);
  return body;
}

/** Registers a user who creates an event, and returns `{ organizer, event }`. */
export async function createOrganizedEvent(server, fields) {
  const organizer = await createUser(server);
  return { organizer, event: await createEvent(organizer, fields) };
}

export function postMembership(user, event, role = 'player') {
  return user.api.post(`/events/${event.id}/members`).send({ role });
}

/** Registers a user who joins `event`. Other `fields` go to the registration. */
export async function createMember(server, event, { role, ...fields } = {}) {
  const user = await createUser(server, fields);
  await postMembership(user, event, role).expect(201);
  return user;
}

export function patchEventStatus(user, event, status) {
  return user.api.patch(`/events/${event.id}`).send({ status });
}

/** Enters `strokesByHole` from the first hole of `round`, on the card of `guestId` if it is given. */
export async function enterStrokes(user, round, strokesByHole, guestId) {
  const cardUrl = guestId ? `/rounds/${round.id}/guests/${guestId}` : `/rounds/${round.id}`;
  for (const [index, strokes] of strokesByHole.entries()) {
    await user.api
      .put(`${cardUrl}/scores/${round.holes[index].number}`)
      .send({ strokes, updatedAt: UPDATED_AT })
      .expect(200);
  }
}

/** Starts the counting round of `user` in `event`, enters `strokesByHole` and returns the round. */
export async function playEventRound(user, event, strokesByHole = [], fields = {}) {
  const round = await createRound(user, {
    eventId: event.id,
    courseId: event.courseId,
    startHole: event.holes[0].number,
    holeCount: event.holeCount,
    ...fields,
  });
  await enterStrokes(user, round, strokesByHole);
  return round;
}

export async function fetchRows(user, event) {
  return (await user.api.get(`/events/${event.id}/leaderboard`).expect(200)).body.rows;
}

export function postMessage(user, event, message) {
  return user.api.post(`/events/${event.id}/messages`).send(message);
}

export async function createMessage(user, event, text = 'Good luck, everyone') {
  return (await postMessage(user, event, { text }).expect(201)).body;
}

export async function fetchMessages(user, event) {
  return (await user.api.get(`/events/${event.id}/messages`).expect(200)).body.items;
}

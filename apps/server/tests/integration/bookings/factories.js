import { nanoid } from 'nanoid';
import { enableCheckin } from '../../../services/checkins.keys.service.js';
import { createCourse } from '../../support/factories.js';

/** 07:00 on June 12 in Tokyo, when it is still June 11 in UTC. */
export const NOW = '2027-06-11T22:00:00.000Z';

export function createTokyoCourse(user) {
  return createCourse(user, { lat: 35.68, lng: 139.69 });
}

/** Adds a Tokyo course with check-in. The result also has `checkinKey`. */
export async function createCheckinCourse(server, user) {
  const course = await createTokyoCourse(user);
  const { checkinKey } = await enableCheckin(server.dependencies, course.id);
  return { ...course, checkinKey };
}

/** Sends a manual booking for 08:24 on June 12 from a phone in New York. */
export function putBooking(user, bookingId, fields) {
  return user.api.put(`/bookings/${bookingId}`).send({
    date: '2027-06-12',
    time: '08:24',
    players: 4,
    timeZone: 'America/New_York',
    ...fields,
  });
}

export async function createBooking(user, fields) {
  return (await putBooking(user, nanoid(), fields).expect(200)).body;
}

export async function listBookings(user) {
  return (await user.api.get('/bookings').expect(200)).body.items;
}

export function scanPass(server, checkinKey, barcode) {
  return server.api.post('/checkins/redeem').auth(checkinKey, { type: 'bearer' }).send({ barcode });
}

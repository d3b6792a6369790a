import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { nanoid } from 'nanoid';
import { getUserMediaPath } from '../../../lib/mediaStore.js';
import {
  createEvent,
  createMember,
  createMessage,
  playEventRound,
} from '../../support/eventFactories.js';
import { createUser } from '../../support/factories.js';
import { createClubShots } from '../../support/shotFactories.js';
import { createBooking } from '../bookings/factories.js';
import { createCard } from '../photoCards/uploads.js';

const DAY_MS = 86_400_000;

async function insertSwing({ database, dependencies }, userId) {
  await database.queryRows('INSERT INTO swings (id, user_id) VALUES ($1, $2)', [nanoid(), userId]);
  const directory = await dependencies.mediaStore.createDirectory(
    `${getUserMediaPath(userId)}/swings`,
  );
  await writeFile(path.join(directory, 'video.mp4'), userId);
}

/**
 * Returns a `user` who has used every feature and organizes `event`, in which `member` plays
 * `memberRound`. `privateText` is the user's name, their guest's name and their chat message.
 */
export async function createUserWithData(server) {
  const privateText = nanoid();
  const user = await createUser(server, { displayName: privateText });
  const event = await createEvent(user);
  const member = await createMember(server, event);
  const memberRound = await playEventRound(member, event, [5]);

  const tomorrow = new Date(Date.now() + DAY_MS).toISOString().slice(0, 10);
  const booking = await createBooking(user, { courseId: event.courseId, date: tomorrow });
  const round = await playEventRound(user, event, [3], {
    bookingId: booking.id,
    guests: [{ id: 'guest', displayName: privateText }],
  });
  await createClubShots(user, '7i', [140], { roundId: round.id });
  await createCard({ ...user, roundId: round.id });
  await createMessage(user, event, privateText);
  await user.api.put(`/blocks/${member.id}`).expect(204);
  await insertSwing(server, user.id);

  return { user, privateText, event, member, memberRound };
}

import { getNextUpdatedAt } from '@pipit/domain/rounds';
import { clubSchema, MAX_CLUB_COUNT } from '@pipit/domain/shots';
import { AppError } from '../errors.js';
import { STAGES } from '../outbox/index.js';
import { openCollection } from './collection.js';

const NO_DISTANCES = { shotCount: 0, averageDistanceM: null, maxDistanceM: null };

function buildClubEntry(club) {
  return {
    key: `club:${club.id}`,
    operation: 'saveClub',
    itemId: club.id,
    groupId: club.id,
    // Any write of a club may be the one that creates it, which its shots must wait for.
    stage: STAGES.creation,
    request: { method: 'put', url: `/clubs/${club.id}`, data: clubSchema.parse(club) },
    label: `The ${club.label} in your bag`,
  };
}

function assertClubAllowed(club, otherClubs) {
  if (otherClubs.length >= MAX_CLUB_COUNT) {
    throw new AppError('TOO_MANY_CLUBS', `A user can have at most ${MAX_CLUB_COUNT} clubs`);
  }

  const hasSameLabel = (other) => other.label.toLowerCase() === club.label.toLowerCase();
  if (club.active && otherClubs.some((other) => other.active && hasSameLabel(other))) {
    throw new AppError('CLUB_LABEL_TAKEN', `An active club already has label ${club.label}`);
  }
}

/** Opens the club bag stored on this phone. Each club has the server's all-time distances. */
export async function openClubStore(core) {
  const clubs = await openCollection(core, 'club:', buildClubEntry);
  core.outbox.registerOperation('saveClub', {
    onAcknowledged: (entry, serverClub) => clubs.mergeServerItem(serverClub),
  });

  /** Applies `changes` to the club with `clubId`, or adds it. */
  function saveClub(clubId, changes) {
    return clubs.changeItems(() => {
      const storedClub = clubs.getItem(clubId) ?? { id: clubId, ...NO_DISTANCES };
      const updatedAt = getNextUpdatedAt(storedClub.updatedAt, Date.now());
      const club = { ...storedClub, ...clubSchema.parse({ ...storedClub, ...changes, updatedAt }) };
      assertClubAllowed(
        club,
        clubs.listItems().filter((other) => other.id !== clubId),
      );
      return { savedItems: [club], entries: [buildClubEntry(club)] };
    });
  }

  return {
    store: clubs.store,
    saveClub,
    downloadClubs: () => clubs.downloadPage(() => core.api.get('/clubs')),
    close: clubs.close,
  };
}

import { newRoundSchema, scoreSchema } from '@pipit/domain/rounds';
import { STAGES } from '../outbox/index.js';

// The outbox entries of a round. Their `groupId` is the round's ID. A player has one round in an
// event, so the event's ID as `orderKey` sends a deletion before the round that replaces it.

export function buildCreationEntry(round) {
  return {
    key: `createRound:${round.id}`,
    operation: 'createRound',
    groupId: round.id,
    parentGroupId: round.courseId,
    orderKey: round.eventId,
    stage: STAGES.creation,
    request: { method: 'put', url: `/rounds/${round.id}`, data: newRoundSchema.parse(round) },
    optionalFields: ['eventId', 'bookingId'],
    label: `Your round at ${round.courseName}`,
  };
}

export function buildScoreEntry(round, guestId, score) {
  const cardUrl = guestId ? `/rounds/${round.id}/guests/${guestId}` : `/rounds/${round.id}`;
  return {
    key: `saveScore:${round.id}:${guestId ?? ''}:${score.holeNumber}`,
    operation: 'saveScore',
    groupId: round.id,
    guestId,
    stage: STAGES.content,
    request: {
      method: 'put',
      url: `${cardUrl}/scores/${score.holeNumber}`,
      data: scoreSchema.parse(score),
    },
    label: `Hole ${score.holeNumber} at ${round.courseName}`,
  };
}

export function buildStatusEntry({ id, courseName, status, finishedAt }) {
  return {
    key: `endRound:${id}`,
    operation: 'endRound',
    groupId: id,
    stage: STAGES.status,
    request: { method: 'patch', url: `/rounds/${id}`, data: { status, finishedAt } },
    label: `The end of your round at ${courseName}`,
  };
}

export function buildDeletionEntry({ id, eventId, courseName }) {
  return {
    key: `deleteRound:${id}`,
    operation: 'deleteRound',
    groupId: id,
    orderKey: eventId,
    stage: STAGES.status,
    request: { method: 'delete', url: `/rounds/${id}` },
    label: `Deleting your round at ${courseName}`,
  };
}

/** Returns the entries that recreate the whole of `round` on the server. */
export function buildUploadEntries(round) {
  return [
    buildCreationEntry(round),
    ...round.scores.map((score) => buildScoreEntry(round, null, score)),
    ...round.guests.flatMap((guest) =>
      guest.scores.map((score) => buildScoreEntry(round, guest.id, score)),
    ),
    ...(round.status === 'active' ? [] : [buildStatusEntry(round)]),
  ];
}

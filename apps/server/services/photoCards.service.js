import { PHOTO_CARD_LIMITS } from '@pipit/domain/photoCards';
import { ConflictError, NotFoundError } from '../lib/errors.js';
import { enqueueMediaDeletion } from '../lib/mediaStore.js';
import { encodeCardImage, writeCardImage } from './photoCards.image.service.js';
import { getRound, lockRound } from './rounds.read.service.js';
import { getRoundMediaPath } from './rounds.update.service.js';
import { assertNotDeleted, createTombstone, lockRecordId } from './tombstones.service.js';

const RECORD_TYPE = 'photo_card';
const UPLOAD_LIMIT = { name: 'photo-card-uploads', attemptCount: 120, windowSeconds: 3600 };

const CARD_COLUMNS = `
  id, round_id AS "roundId", frame_id AS "frameId", created_at AS "createdAt",
  '/photo-cards/' || id || '/image' AS "imagePath"`;

function buildMediaPath(userId, { id, roundId }) {
  return `${getRoundMediaPath(userId, roundId)}/photo-cards/${id}.jpg`;
}

function createNotFoundError(cardId) {
  return new NotFoundError('PHOTO_CARD_NOT_FOUND', `photoCardId ${cardId} was not found`);
}

/** Returns the card with `cardId`, or null when there is none. Throws 404 if it is another user's. */
async function findCard(database, userId, cardId) {
  const row = await database.queryRow(
    `SELECT ${CARD_COLUMNS}, (SELECT user_id FROM rounds WHERE rounds.id = round_id) AS "ownerId"
     FROM photo_cards WHERE id = $1`,
    [cardId],
  );
  if (!row) {
    return null;
  }

  const { ownerId, ...card } = row;
  if (ownerId !== userId) {
    throw createNotFoundError(cardId);
  }
  return card;
}

async function assertBelowCardLimit(transaction, roundId) {
  const { maxCountPerRound } = PHOTO_CARD_LIMITS;
  const { count } = await transaction.queryRow(
    'SELECT count(*) FROM photo_cards WHERE round_id = $1',
    [roundId],
  );
  if (count >= maxCountPerRound) {
    throw new ConflictError(
      'TOO_MANY_PHOTO_CARDS',
      `Round ${roundId} has reached the limit of ${maxCountPerRound} photo cards`,
    );
  }
}

/** Stores the uploaded image at `filePath` as card `id`. A repeated request returns the stored card. */
export async function createPhotoCard(
  { database, mediaStore, rateLimiter },
  userId,
  { id, roundId, frameId, createdAt, filePath },
) {
  await rateLimiter.consumeAttempt(UPLOAD_LIMIT, userId);
  const image = await encodeCardImage(filePath);

  return database.runTransaction(async (transaction) => {
    await lockRecordId(transaction, id);
    const storedCard = await findCard(transaction, userId, id);
    if (storedCard) {
      return storedCard;
    }

    await assertNotDeleted(transaction, { userId, recordType: RECORD_TYPE, recordId: id });
    await lockRound(transaction, userId, roundId);
    await assertBelowCardLimit(transaction, roundId);
    const card = await transaction.queryRow(
      `INSERT INTO photo_cards (id, round_id, frame_id, created_at)
       VALUES ($1, $2, $3, coalesce($4, now())) RETURNING ${CARD_COLUMNS}`,
      [id, roundId, frameId, createdAt],
    );
    // The round is locked, so its deletion cannot miss the file.
    await writeCardImage(mediaStore, buildMediaPath(userId, card), image);
    return card;
  });
}

/** Returns all the cards of a round of `userId` as one page, newest first. */
export async function listPhotoCards({ database }, userId, roundId) {
  await getRound({ database }, userId, roundId);
  const items = await database.queryRows(
    `SELECT ${CARD_COLUMNS} FROM photo_cards WHERE round_id = $1 ORDER BY created_at DESC, id`,
    [roundId],
  );
  return { items, nextCursor: null };
}

/** Returns the media path of a card's image. Throws 410 if `userId` deleted it, and 404 if it is not theirs. */
export async function getPhotoCardMediaPath({ database }, userId, cardId) {
  const card = await findCard(database, userId, cardId);
  if (card) {
    return buildMediaPath(userId, card);
  }

  await assertNotDeleted(database, { userId, recordType: RECORD_TYPE, recordId: cardId });
  throw createNotFoundError(cardId);
}

/** Deletes a card and its image. An unknown ID also gets a tombstone: its upload may be in transit. */
export async function deletePhotoCard({ database, jobQueue }, userId, cardId) {
  await database.runTransaction(async (transaction) => {
    await lockRecordId(transaction, cardId);
    const card = await findCard(transaction, userId, cardId);
    await createTombstone(transaction, { userId, recordType: RECORD_TYPE, recordId: cardId });
    if (card) {
      await transaction.queryRows('DELETE FROM photo_cards WHERE id = $1', [cardId]);
      await enqueueMediaDeletion(jobQueue, transaction, [buildMediaPath(userId, card)]);
    }
  });
}

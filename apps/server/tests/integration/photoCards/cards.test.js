import { nanoid } from 'nanoid';
import { beforeEach, describe, expect, test } from 'vitest';
import { deleteMedia } from '../../../jobs/mediaDeletion.job.js';
import { MEDIA_DELETION_QUEUE } from '../../../lib/jobQueue.js';
import { setUpTestServer } from '../../support/testServer.js';
import { createCard, createPlayer, expectMediaFiles, listCards, putCard } from './uploads.js';

const server = setUpTestServer();
let player;
let card;

beforeEach(async () => {
  player = await createPlayer(server);
  card = await createCard(player, { createdAt: '2027-06-12T13:00:00Z' });
});

async function runMediaDeletionJobs() {
  const jobs = await server.dependencies.jobQueue.fetch(MEDIA_DELETION_QUEUE, { batchSize: 100 });
  await Promise.all(jobs.map((job) => deleteMedia(server.dependencies, job.data)));
}

describe('GET /rounds/:id/photo-cards', () => {
  test('lists the newest card first', async () => {
    const newerCard = await createCard(player, { createdAt: '2027-06-12T14:00:00Z' });

    expect(await listCards(player)).toEqual([newerCard, card]);
  });

  test("hides another user's round", async () => {
    const otherPlayer = await createPlayer(server);

    const response = await otherPlayer.api.get(`/rounds/${player.roundId}/photo-cards`);

    expect(response.status).toBe(404);
  });
});

describe('GET /photo-cards/:id/image', () => {
  test('sends the owner a JPEG that no cache may keep', async () => {
    const { headers } = await player.api.get(card.imagePath).expect(200);

    expect(headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' });
  });

  test("hides another user's image", async () => {
    const otherPlayer = await createPlayer(server);

    expect((await otherPlayer.api.get(card.imagePath)).status).toBe(404);
  });

  test('requires a session', async () => {
    expect((await server.api.get(card.imagePath)).status).toBe(401);
  });

  test('answers 410 for a deleted card', async () => {
    await player.api.delete(`/photo-cards/${card.id}`);

    expect((await player.api.get(card.imagePath)).status).toBe(410);
  });
});

describe('DELETE /photo-cards/:id', () => {
  test('removes the card from its round', async () => {
    await player.api.delete(`/photo-cards/${card.id}`).expect(204);

    expect(await listCards(player)).toEqual([]);
  });

  test("deletes only that card's file", async () => {
    const otherCard = await createCard(player);

    await player.api.delete(`/photo-cards/${card.id}`);
    await runMediaDeletionJobs();

    await expectMediaFiles(server, player).toEqual([`${otherCard.id}.jpg`]);
  });

  test('succeeds when repeated', async () => {
    await player.api.delete(`/photo-cards/${card.id}`);

    expect((await player.api.delete(`/photo-cards/${card.id}`)).status).toBe(204);
  });

  test('refuses an upload that arrives after its deletion', async () => {
    const id = nanoid();
    await player.api.delete(`/photo-cards/${id}`);

    const response = await putCard(player, { id }).expect(410);

    expect(response.body.error.code).toBe('PHOTO_CARD_DELETED');
  });

  test("keeps another user's card", async () => {
    const otherPlayer = await createPlayer(server);

    await otherPlayer.api.delete(`/photo-cards/${card.id}`).expect(404);

    expect(await listCards(player)).toEqual([card]);
  });
});

describe('DELETE /rounds/:id', () => {
  test("deletes the round's cards", async () => {
    await player.api.delete(`/rounds/${player.roundId}`);

    expect((await player.api.get(card.imagePath)).body.error.code).toBe('PHOTO_CARD_NOT_FOUND');
  });

  test("deletes the files of the round's cards", async () => {
    await player.api.delete(`/rounds/${player.roundId}`);
    await runMediaDeletionJobs();

    await expectMediaFiles(server, player).toEqual([]);
  });
});

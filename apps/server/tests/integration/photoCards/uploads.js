import { readdir } from 'node:fs/promises';
import { nanoid } from 'nanoid';
import sharp from 'sharp';
import { expect } from 'vitest';
import { createRound, createUser } from '../../support/factories.js';

/** Returns a sharp pipeline for a plain image. */
export function createImage(width = 108, height = 135) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export const CARD_IMAGE = await createImage().jpeg().toBuffer();

/** Registers a user who has one round. The result also has `roundId`. */
export async function createPlayer(server) {
  const user = await createUser(server);
  return { ...user, roundId: (await createRound(user)).id };
}

export function putCard(player, { id = nanoid(), image = CARD_IMAGE, ...fields } = {}) {
  return player.api
    .put(`/photo-cards/${id}`)
    .field({ roundId: player.roundId, frameId: 'mascot', ...fields })
    .attach('image', image, 'card.jpg');
}

export async function createCard(player, fields) {
  return (await putCard(player, fields).expect(200)).body;
}

export async function listCards(player) {
  return (await player.api.get(`/rounds/${player.roundId}/photo-cards`).expect(200)).body.items;
}

/** Returns the names of the files of `player`, and of all uploads in progress. */
async function listMediaFiles(server, player) {
  const entries = await readdir(server.config.mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter((entry) => entry.isFile())
    .filter(({ parentPath }) => parentPath.includes(player.id) || parentPath.endsWith('temporary'))
    .map((entry) => entry.name);
}

/** Returns an assertion on `listMediaFiles` that retries, as an upload is deleted after its response. */
export function expectMediaFiles(server, player) {
  return expect.poll(() => listMediaFiles(server, player), { timeout: 30_000 });
}

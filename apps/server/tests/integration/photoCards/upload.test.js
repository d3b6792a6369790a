import { createRange } from '@pipit/domain/common';
import { nanoid } from 'nanoid';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../support/testServer.js';
import {
  CARD_IMAGE,
  createCard,
  createImage,
  createPlayer,
  expectMediaFiles,
  listCards,
  putCard,
} from './uploads.js';

const server = setUpTestServer();
let player;

beforeEach(async () => {
  player = await createPlayer(server);
});

async function readStoredMetadata(image) {
  const { imagePath } = await createCard(player, { image: await image.toBuffer() });
  return sharp((await player.api.get(imagePath)).body).metadata();
}

describe('PUT /photo-cards/:id', () => {
  test('returns the card', async () => {
    const fields = { id: nanoid(), frameId: 'big-score', createdAt: '2027-06-12T13:00:00.000Z' };

    const card = await createCard(player, fields);

    expect(card).toEqual({
      ...fields,
      roundId: player.roundId,
      imagePath: `/photo-cards/${fields.id}/image`,
    });
  });

  test('returns the stored card to a repeated request', async () => {
    const card = await createCard(player);

    expect(await createCard(player, { id: card.id, frameId: 'classic' })).toEqual(card);
  });

  test('stores one file for concurrent requests with one ID', async () => {
    const id = nanoid();

    await Promise.all(createRange(1, 5).map(() => createCard(player, { id })));

    await expectMediaFiles(server, player).toEqual([`${id}.jpg`]);
  });

  test('removes the location from the image', async () => {
    const image = createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 30/1 0/1' } })
      .jpeg();

    expect((await readStoredMetadata(image)).exif).toBeUndefined();
  });

  test('applies the orientation that it removes', async () => {
    const image = createImage(200, 100).withMetadata({ orientation: 6 }).jpeg();

    expect(await readStoredMetadata(image)).toMatchObject({ width: 100, height: 200 });
  });

  test('stores a PNG as a JPEG', async () => {
    expect((await readStoredMetadata(createImage().png())).format).toBe('jpeg');
  });

  test('scales down an image of 50 megapixels', async () => {
    const image = createImage(10_000, 5000).jpeg();

    expect(await readStoredMetadata(image)).toMatchObject({ width: 2160, height: 1080 });
  });

  test('stores a progressive image after an unreadable one', async () => {
    const image = await createImage().jpeg({ progressive: true }).toBuffer();
    await putCard(player, { image: image.subarray(0, -20) }).expect(400);

    expect((await putCard(player, { image })).status).toBe(200);
  });

  test('refuses an image of more than 50 megapixels', async () => {
    const image = await createImage(10_000, 5001).jpeg().toBuffer();

    const response = await putCard(player, { image }).expect(413);

    expect(response.body.error.message).toContain('50 megapixels');
  });

  test('refuses a file of more than 15 MB', async () => {
    const image = Buffer.alloc(15 * 1024 * 1024 + 1);

    const response = await putCard(player, { image }).expect(413);

    expect(response.body.error.message).toContain('15 MB');
  });

  test.each([
    ['an empty file', Buffer.alloc(0)],
    ['text', Buffer.from('not an image')],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a JPEG that ends in its header', CARD_IMAGE.subarray(0, 40)],
    ['a JPEG that ends in its pixels', CARD_IMAGE.subarray(0, -20)],
  ])('refuses %s as the image', async (description, image) => {
    const response = await putCard(player, { image }).expect(400);

    expect(response.body.error.code).toBe('UNREADABLE_IMAGE');
  });

  test.each([
    ['frameId', 'polaroid'],
    ['roundId', 'round\0'],
    ['createdAt', '2027-02-30T00:00:00Z'],
  ])('names an invalid %s', async (field, value) => {
    const response = await putCard(player, { [field]: value }).expect(400);

    expect(Object.keys(response.body.error.fieldErrors)).toEqual([field]);
  });

  test.each([
    ['an oversized file', { image: Buffer.alloc(15 * 1024 * 1024 + 1) }],
    ['an unreadable image', { image: Buffer.from('not an image') }],
    ['an unknown round', { roundId: 'unknown' }],
  ])('leaves no file after refusing %s', async (description, fields) => {
    await putCard(player, fields);

    await expectMediaFiles(server, player).toEqual([]);
  });

  test('refuses the 51st card of a round', async () => {
    await Promise.all(createRange(1, 50).map(() => createCard(player)));

    const response = await putCard(player).expect(409);

    expect(response.body.error.code).toBe('TOO_MANY_PHOTO_CARDS');
  });

  test("adds nothing to another user's round", async () => {
    await putCard(await createPlayer(server), { roundId: player.roundId }).expect(404);

    expect(await listCards(player)).toEqual([]);
  });

  test("refuses the ID of another user's card", async () => {
    const { id } = await createCard(await createPlayer(server));

    const response = await putCard(player, { id }).expect(404);

    expect(response.body.error.code).toBe('PHOTO_CARD_NOT_FOUND');
  });

  test('answers 410 for a deleted round', async () => {
    await player.api.delete(`/rounds/${player.roundId}`);

    const response = await putCard(player).expect(410);

    expect(response.body.error.code).toBe('ROUND_DELETED');
  });
});

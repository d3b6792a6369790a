import { idParamsSchema } from '@pipit/domain/common';
import { newPhotoCardSchema } from '@pipit/domain/photoCards';
import { sendMediaFile } from '../lib/mediaResponse.js';
import { parseInput } from '../lib/validation.js';
import {
  createPhotoCard,
  deletePhotoCard,
  getPhotoCardMediaPath,
  listPhotoCards,
} from '../services/photoCards.service.js';

export async function handleListPhotoCards(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  response.json(await listPhotoCards(request.dependencies, request.userId, id));
}

export async function handleGetPhotoCardImage(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  const mediaPath = await getPhotoCardMediaPath(request.dependencies, request.userId, id);
  sendMediaFile(request.dependencies, response, mediaPath);
}

export async function handleCreatePhotoCard(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  const fields = parseInput(newPhotoCardSchema, request.body);
  const upload = { ...fields, id, filePath: request.file.path };
  response.json(await createPhotoCard(request.dependencies, request.userId, upload));
}

export async function handleDeletePhotoCard(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  await deletePhotoCard(request.dependencies, request.userId, id);
  response.status(204).end();
}

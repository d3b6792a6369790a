import { idParamsSchema, idSchema, instantSchema } from '@pipit/domain/common';
import { SWING_PHASE_NAMES } from '@pipit/domain/swings';
import { z } from 'zod';
import { sendMediaFile } from '../lib/mediaResponse.js';
import { historyQuerySchema } from '../lib/pagination.js';
import { parseInput } from '../lib/validation.js';
import { createSwing } from '../services/swings.create.service.js';
import { getSwingFilePath } from '../services/swings.media.service.js';
import { getSwing, listSwings } from '../services/swings.read.service.js';
import { deleteSwing, retrySwing } from '../services/swings.update.service.js';
import {
  getStillFileName,
  RENDITION_FILE_NAME,
  SKELETON_FILE_NAME,
} from '../swing-analysis/mediaFiles.js';

/** A swing's files never change, so the owner's phone may keep them. No shared cache may. */
const MEDIA_HEADERS = { 'Cache-Control': 'private, max-age=86400', Vary: 'Authorization' };

const uploadFieldsSchema = z.object({
  id: idSchema.optional(),
  createdAt: instantSchema.optional(),
});
const stillParamsSchema = z.object({ phaseName: z.enum(SWING_PHASE_NAMES) });

export async function handleCreateSwing(request, response) {
  const { id, createdAt } = parseInput(uploadFieldsSchema, request.body);
  const upload = { swingId: id, createdAt, filePath: request.file.path };
  response.status(202).json(await createSwing(request.dependencies, request.userId, upload));
}

export async function handleRetrySwing(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  response.status(202).json(await retrySwing(request.dependencies, request.userId, id));
}

export async function handleGetSwing(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  response.json(await getSwing(request.dependencies, request.userId, id));
}

export async function handleListSwings(request, response) {
  const { cursor } = parseInput(historyQuerySchema, request.query);
  response.json(await listSwings(request.dependencies, request.userId, cursor));
}

export async function handleDeleteSwing(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  await deleteSwing(request.dependencies, request.userId, id);
  response.status(204).end();
}

async function sendSwingFile({ dependencies, params, userId }, response, fileName) {
  const { id } = parseInput(idParamsSchema, params);
  const mediaPath = await getSwingFilePath(dependencies, userId, id, fileName);
  sendMediaFile(dependencies, response, mediaPath, MEDIA_HEADERS);
}

export async function handleGetSwingVideo(request, response) {
  await sendSwingFile(request, response, RENDITION_FILE_NAME);
}

export async function handleGetSwingSkeleton(request, response) {
  await sendSwingFile(request, response, SKELETON_FILE_NAME);
}

export async function handleGetSwingStill(request, response) {
  const { phaseName } = parseInput(stillParamsSchema, request.params);
  await sendSwingFile(request, response, getStillFileName(phaseName));
}

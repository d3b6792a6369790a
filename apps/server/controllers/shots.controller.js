import { idParamsSchema, idSchema } from '@pipit/domain/common';
import { shotSchema } from '@pipit/domain/shots';
import { historyQuerySchema } from '../lib/pagination.js';
import { parseInput } from '../lib/validation.js';
import { listShots } from '../services/shots.read.service.js';
import { deleteShot, saveShot } from '../services/shots.write.service.js';

const listQuerySchema = historyQuerySchema.extend({ roundId: idSchema.optional() });

export async function handleListShots(request, response) {
  const query = parseInput(listQuerySchema, request.query);
  response.json(await listShots(request.dependencies, request.userId, query));
}

export async function handleSaveShot(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  const shot = parseInput(shotSchema, request.body);
  response.json(await saveShot(request.dependencies, request.userId, id, shot));
}

export async function handleDeleteShot(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  await deleteShot(request.dependencies, request.userId, id);
  response.status(204).end();
}

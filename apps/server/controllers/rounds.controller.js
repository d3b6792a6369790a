import { idParamsSchema, idSchema } from '@pipit/domain/common';
import { holeNumberSchema } from '@pipit/domain/courses';
import { eventIdSchema } from '@pipit/domain/events';
import { newRoundSchema, roundStatusSchema, scoreSchema } from '@pipit/domain/rounds';
import { z } from 'zod';
import { historyQuerySchema } from '../lib/pagination.js';
import { parseInput } from '../lib/validation.js';
import { createRound } from '../services/rounds.create.service.js';
import { getRound, listRounds } from '../services/rounds.read.service.js';
import { deleteRound, endRound } from '../services/rounds.update.service.js';
import { saveScore } from '../services/scores.service.js';

const roundSchema = newRoundSchema.extend({
  eventId: eventIdSchema.pipe(idSchema).nullable().default(null),
});

const scoreParamsSchema = z.object({
  id: idSchema,
  guestId: idSchema.nullable().default(null),
  holeNumber: z.coerce.number().pipe(holeNumberSchema),
});

export async function handleListRounds(request, response) {
  const { cursor } = parseInput(historyQuerySchema, request.query);
  response.json(await listRounds(request.dependencies, request.userId, cursor));
}

export async function handleGetRound(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  response.json(await getRound(request.dependencies, request.userId, id));
}

export async function handleCreateRound(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  const round = parseInput(roundSchema, request.body);
  response.json(await createRound(request.dependencies, request.userId, id, round));
}

export async function handleEndRound(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  const changes = parseInput(roundStatusSchema, request.body);
  response.json(await endRound(request.dependencies, request.userId, id, changes));
}

export async function handleDeleteRound(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  await deleteRound(request.dependencies, request.userId, id);
  response.status(204).end();
}

export async function handleSaveScore(request, response) {
  const { id, guestId, holeNumber } = parseInput(scoreParamsSchema, request.params);
  const score = parseInput(scoreSchema, request.body);
  const write = { userId: request.userId, roundId: id, guestId, holeNumber, score };
  response.json(await saveScore(request.dependencies, write));
}

import { dateSchema, idSchema } from '@pipit/domain/common';
import {
  eventIdSchema,
  eventStatusSchema,
  membershipSchema,
  newEventSchema,
} from '@pipit/domain/events';
import { z } from 'zod';
import { createCursorSchema } from '../lib/pagination.js';
import { parseInput } from '../lib/validation.js';
import { exportEventResult } from '../services/events.export.service.js';
import { getMemberStandings, getParticipantCard } from '../services/events.leaderboard.service.js';
import {
  deleteRemoval,
  joinEvent,
  listMembers,
  listRemovals,
  removeMember,
} from '../services/events.members.service.js';
import { getEvent, listEvents } from '../services/events.read.service.js';
import { createEvent, updateEventStatus } from '../services/events.write.service.js';

export const eventParamsSchema = z.object({ id: eventIdSchema });

const memberParamsSchema = eventParamsSchema.extend({ userId: idSchema });
const cardParamsSchema = eventParamsSchema.extend({ participantId: idSchema });
const listQuerySchema = z.object({ cursor: createCursorSchema(dateSchema, idSchema) });

function getRequester(request) {
  return { userId: request.userId, ipAddress: request.ip };
}

export async function handleListEvents(request, response) {
  const { cursor } = parseInput(listQuerySchema, request.query);
  response.json(await listEvents(request.dependencies, request.userId, cursor));
}

export async function handleCreateEvent(request, response) {
  const event = parseInput(newEventSchema, request.body);
  response.status(201).json(await createEvent(request.dependencies, request.userId, event));
}

export async function handleGetEvent(request, response) {
  const { id } = parseInput(eventParamsSchema, request.params);
  response.json(await getEvent(request.dependencies, getRequester(request), id));
}

export async function handleUpdateEvent(request, response) {
  const { id } = parseInput(eventParamsSchema, request.params);
  const { status } = parseInput(eventStatusSchema, request.body);
  response.json(await updateEventStatus(request.dependencies, request.userId, id, status));
}

export async function handleGetLeaderboard(request, response) {
  const { id } = parseInput(eventParamsSchema, request.params);
  const { leaderboardJson } = await getMemberStandings(request.dependencies, request.userId, id);
  response.type('json').send(leaderboardJson);
}

export async function handleGetCard(request, response) {
  const { id, participantId } = parseInput(cardParamsSchema, request.params);
  response.json(await getParticipantCard(request.dependencies, request.userId, id, participantId));
}

export async function handleExportResult(request, response) {
  const { id } = parseInput(eventParamsSchema, request.params);
  const csv = await exportEventResult(request.dependencies, request.userId, id);
  response.attachment(`pipit-result-${id}.csv`).send(csv);
}

export async function handleListMembers(request, response) {
  const { id } = parseInput(eventParamsSchema, request.params);
  response.json(await listMembers(request.dependencies, request.userId, id));
}

export async function handleJoinEvent(request, response) {
  const { id } = parseInput(eventParamsSchema, request.params);
  const { role } = parseInput(membershipSchema, request.body);
  response.status(201).json(await joinEvent(request.dependencies, getRequester(request), id, role));
}

export async function handleRemoveMember(request, response) {
  const { id, userId } = parseInput(memberParamsSchema, request.params);
  await removeMember(request.dependencies, request.userId, id, userId);
  response.status(204).end();
}

export async function handleListRemovals(request, response) {
  const { id } = parseInput(eventParamsSchema, request.params);
  response.json(await listRemovals(request.dependencies, request.userId, id));
}

export async function handleDeleteRemoval(request, response) {
  const { id, userId } = parseInput(memberParamsSchema, request.params);
  await deleteRemoval(request.dependencies, request.userId, id, userId);
  response.status(204).end();
}

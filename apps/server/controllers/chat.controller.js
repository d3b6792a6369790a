import { idSchema } from '@pipit/domain/common';
import { newMessageSchema } from '@pipit/domain/events';
import { z } from 'zod';
import { createCursorSchema } from '../lib/pagination.js';
import { parseInput } from '../lib/validation.js';
import { blockUser, listBlocks, unblockUser } from '../services/chat.blocks.service.js';
import {
  deleteMessage,
  dismissReports,
  listReports,
  reportMessage,
} from '../services/chat.moderation.service.js';
import { listMessages, sendMessage } from '../services/chat.service.js';
import { eventParamsSchema } from './events.controller.js';

const messageParamsSchema = eventParamsSchema.extend({ messageId: idSchema });
const blockParamsSchema = z.object({ userId: idSchema });
const listQuerySchema = z.object({
  cursor: createCursorSchema(z.coerce.number().pipe(z.int().positive())),
});

export async function handleListMessages(request, response) {
  const { id } = parseInput(eventParamsSchema, request.params);
  const { cursor } = parseInput(listQuerySchema, request.query);
  response.json(await listMessages(request.dependencies, request.userId, id, cursor));
}

export async function handleSendMessage(request, response) {
  const { id } = parseInput(eventParamsSchema, request.params);
  const message = parseInput(newMessageSchema, request.body);
  response.status(201).json(await sendMessage(request.dependencies, request.userId, id, message));
}

export async function handleDeleteMessage(request, response) {
  const { id, messageId } = parseInput(messageParamsSchema, request.params);
  await deleteMessage(request.dependencies, request.userId, id, messageId);
  response.status(204).end();
}

export async function handleListReports(request, response) {
  const { id } = parseInput(eventParamsSchema, request.params);
  response.json(await listReports(request.dependencies, request.userId, id));
}

export async function handleReportMessage(request, response) {
  const { id, messageId } = parseInput(messageParamsSchema, request.params);
  await reportMessage(request.dependencies, request.userId, id, messageId);
  response.status(204).end();
}

export async function handleDismissReports(request, response) {
  const { id, messageId } = parseInput(messageParamsSchema, request.params);
  await dismissReports(request.dependencies, request.userId, id, messageId);
  response.status(204).end();
}

export async function handleListBlocks(request, response) {
  response.json(await listBlocks(request.dependencies, request.userId));
}

export async function handleBlockUser(request, response) {
  const { userId } = parseInput(blockParamsSchema, request.params);
  await blockUser(request.dependencies, request.userId, userId);
  response.status(204).end();
}

export async function handleUnblockUser(request, response) {
  const { userId } = parseInput(blockParamsSchema, request.params);
  await unblockUser(request.dependencies, request.userId, userId);
  response.status(204).end();
}

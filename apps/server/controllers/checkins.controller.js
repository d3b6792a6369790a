import { redemptionSchema } from '@pipit/domain/bookings';
import { idSchema, instantSchema } from '@pipit/domain/common';
import { z } from 'zod';
import { createCursorSchema } from '../lib/pagination.js';
import { parseInput } from '../lib/validation.js';
import { verifyCheckinKey } from '../services/checkins.keys.service.js';
import { getPoints, listCheckins } from '../services/checkins.points.service.js';
import { redeemPass } from '../services/checkins.redeem.service.js';

const listQuerySchema = z.object({ cursor: createCursorSchema(instantSchema, idSchema) });

export async function handleRedeemPass(request, response) {
  const checkinKey = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const courseId = await verifyCheckinKey(request.dependencies, checkinKey);
  const { barcode } = parseInput(redemptionSchema, request.body);
  response.json(await redeemPass(request.dependencies, { courseId, barcode, now: new Date() }));
}

export async function handleListCheckins(request, response) {
  const { cursor } = parseInput(listQuerySchema, request.query);
  response.json(await listCheckins(request.dependencies, request.userId, cursor));
}

export async function handleGetPoints(request, response) {
  response.json(await getPoints(request.dependencies, request.userId));
}

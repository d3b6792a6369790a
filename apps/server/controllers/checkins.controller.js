import { redemptionSchema } from '@pipit/domain/bookings';
import { readBearerToken } from '../lib/bearerToken.js';
import { historyQuerySchema } from '../lib/pagination.js';
import { parseInput } from '../lib/validation.js';
import { verifyCheckinKey } from '../services/checkins.keys.service.js';
import { getPoints, listCheckins } from '../services/checkins.points.service.js';
import { redeemPass } from '../services/checkins.redeem.service.js';

export async function handleRedeemPass(request, response) {
  const checkinKey = readBearerToken(request);
  const courseId = await verifyCheckinKey(request.dependencies, checkinKey);
  const { barcode } = parseInput(redemptionSchema, request.body);
  response.json(await redeemPass(request.dependencies, { courseId, barcode, now: new Date() }));
}

export async function handleListCheckins(request, response) {
  const { cursor } = parseInput(historyQuerySchema, request.query);
  response.json(await listCheckins(request.dependencies, request.userId, cursor));
}

export async function handleGetPoints(request, response) {
  response.json(await getPoints(request.dependencies, request.userId));
}

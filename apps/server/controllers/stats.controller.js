import { statsFilterSchema } from '@pipit/domain/stats';
import { parseInput } from '../lib/validation.js';
import { getStats } from '../services/stats.service.js';

export async function handleGetStats(request, response) {
  const filter = parseInput(statsFilterSchema, request.query);
  response.json(await getStats(request.dependencies, request.userId, filter));
}

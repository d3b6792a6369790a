import { sendMediaFile } from '../lib/mediaResponse.js';
import { parseInput } from '../lib/validation.js';
import { flyoverParamsSchema, getFlyoverPath } from '../services/flyovers.service.js';

export async function handleGetFlyover(request, response) {
  const { id, holeNumber } = parseInput(flyoverParamsSchema, request.params);
  const videoPath = await getFlyoverPath(request.dependencies, request.userId, id, holeNumber);
  sendMediaFile(request.dependencies, response, videoPath);
}

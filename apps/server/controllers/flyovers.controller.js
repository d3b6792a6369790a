import { parseInput } from '../lib/validation.js';
import { flyoverParamsSchema, getFlyoverPath } from '../services/flyovers.service.js';

export async function handleGetFlyover(request, response) {
  const { id, holeNumber } = parseInput(flyoverParamsSchema, request.params);
  const videoPath = await getFlyoverPath(request.dependencies, request.userId, id, holeNumber);
  // Without `root`, Express refuses a MEDIA_DIRECTORY that lies under a dot directory.
  response.sendFile(videoPath, { root: request.dependencies.config.mediaDirectory });
}

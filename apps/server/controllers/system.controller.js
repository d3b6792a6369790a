import { checkHealth, getCapabilities } from '../services/system.service.js';

export async function handleGetHealth(request, response) {
  await checkHealth(request.dependencies);
  response.json({ status: 'ok' });
}

export function handleGetConfig(request, response) {
  response.json(getCapabilities(request.dependencies));
}

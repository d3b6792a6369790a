import { idParamsSchema } from '@pipit/domain/common';
import { clubSchema } from '@pipit/domain/shots';
import { parseInput } from '../lib/validation.js';
import { listClubs, saveClub } from '../services/clubs.service.js';

export async function handleListClubs(request, response) {
  response.json({ items: await listClubs(request.dependencies, request.userId), nextCursor: null });
}

export async function handleSaveClub(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  const club = parseInput(clubSchema, request.body);
  response.json(await saveClub(request.dependencies, request.userId, id, club));
}

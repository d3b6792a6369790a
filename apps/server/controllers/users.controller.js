import { profileChangesSchema } from '@pipit/domain/accounts';
import { parseInput } from '../lib/validation.js';
import { getUser, updateUser } from '../services/users.service.js';

export async function handleGetUser(request, response) {
  response.json(await getUser(request.dependencies, request.userId));
}

export async function handleUpdateUser(request, response) {
  const changes = parseInput(profileChangesSchema, request.body);
  response.json(await updateUser(request.dependencies, request.userId, changes));
}

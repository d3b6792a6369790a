import { profileChangesSchema, reauthenticationSchema } from '@pipit/domain/accounts';
import { parseInput } from '../lib/validation.js';
import { deleteUser } from '../services/users.delete.service.js';
import { exportRoundsCsv, exportUserData } from '../services/users.export.service.js';
import { getUser, updateUser } from '../services/users.service.js';

export async function handleGetUser(request, response) {
  response.json(await getUser(request.dependencies, request.userId));
}

export async function handleUpdateUser(request, response) {
  const changes = parseInput(profileChangesSchema, request.body);
  response.json(await updateUser(request.dependencies, request.userId, changes));
}

export async function handleDeleteUser(request, response) {
  const proof = parseInput(reauthenticationSchema, request.body);
  response.json(await deleteUser(request.dependencies, request.userId, proof));
}

export async function handleExportUser(request, response) {
  const data = await exportUserData(request.dependencies, request.userId);
  response.attachment('pipit-data.json').json(data);
}

export async function handleExportRounds(request, response) {
  const csv = await exportRoundsCsv(request.dependencies, request.userId);
  response.attachment('pipit-rounds.csv').send(csv);
}

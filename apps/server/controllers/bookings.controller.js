import { manualBookingSchema, partnerLoginSchema } from '@pipit/domain/bookings';
import { idParamsSchema } from '@pipit/domain/common';
import { parseInput } from '../lib/validation.js';
import { getLinkStatus, linkAccount, unlinkAccount } from '../services/bookings.link.service.js';
import { listBookings } from '../services/bookings.read.service.js';
import { refreshBookings } from '../services/bookings.refresh.service.js';
import { deleteBooking, saveBooking } from '../services/bookings.write.service.js';

export async function handleListBookings(request, response) {
  response.json(await listBookings(request.dependencies, request.userId));
}

export async function handleSaveBooking(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  const booking = parseInput(manualBookingSchema, request.body);
  response.json(await saveBooking(request.dependencies, request.userId, id, booking));
}

export async function handleDeleteBooking(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  await deleteBooking(request.dependencies, request.userId, id);
  response.status(204).end();
}

export async function handleGetLink(request, response) {
  response.json(await getLinkStatus(request.dependencies, request.userId));
}

export async function handleLinkAccount(request, response) {
  const credentials = parseInput(partnerLoginSchema, request.body);
  response.json(await linkAccount(request.dependencies, request.userId, credentials));
}

export async function handleUnlinkAccount(request, response) {
  await unlinkAccount(request.dependencies, request.userId);
  response.status(204).end();
}

export async function handleRefreshBookings(request, response) {
  response.json(await refreshBookings(request.dependencies, request.userId));
}

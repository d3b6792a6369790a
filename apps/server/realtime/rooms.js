export function getEventRoom(eventId) {
  return `event:${eventId}`;
}

export function getUserRoom(userId) {
  return `user:${userId}`;
}

export function getSessionRoom(tokenHash) {
  return `session:${tokenHash}`;
}

/** Returns the sockets of this process that are in `room`. */
export function listLocalSockets({ sockets: namespace }, room) {
  return [...(namespace.adapter.rooms.get(room) ?? [])].map((id) => namespace.sockets.get(id));
}

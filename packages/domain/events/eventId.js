/** Omits 0, O, 1, I and L, which are easily confused. */
export const EVENT_ID_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const EVENT_ID_LENGTH = 8;

const JOIN_LINK_PREFIX = 'pipit://join/';
const JOIN_LINK_PATTERN = new RegExp(`${JOIN_LINK_PREFIX}([a-z0-9-]+)`, 'i');

/** Returns `text` in upper case, without spaces and hyphens. */
export function normalizeEventId(text) {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

/** Returns `eventId` in two groups: "K7QM 4XTD". */
export function formatEventId(eventId) {
  return `${eventId.slice(0, 4)} ${eventId.slice(4)}`.trim();
}

export function buildJoinLink(eventId) {
  return JOIN_LINK_PREFIX + eventId;
}

/** Returns the event ID of the first join link in `text`, or null when it has none. */
export function parseJoinLink(text) {
  const match = JOIN_LINK_PATTERN.exec(text);
  return match && normalizeEventId(match[1]);
}

/** Within a group, entries are sent by stage and then in the order that they were enqueued. */
export const STAGES = { creation: 0, content: 1, status: 2 };

const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

function compareEntries(a, b) {
  return a.stage - b.stage || a.sequenceNumber - b.sequenceNumber;
}

/**
 * Returns whether `entry` must follow the queued `creation`: that of its own group, of its
 * `parentGroupId`, or of an optional reference unless the server has refused to create that.
 */
function dependsOnCreation(entry, creation) {
  const optionalIds = (entry.optionalFields ?? []).map((field) => entry.request.data[field]);
  return (
    (creation.groupId === entry.groupId && entry.stage !== STAGES.creation) ||
    creation.groupId === entry.parentGroupId ||
    (optionalIds.includes(creation.groupId) && !creation.rejection)
  );
}

/** Returns whether an earlier one of `entries` has the `orderKey` of `entry`, and is still to be sent. */
function hasPredecessor(entry, entries) {
  return (
    Boolean(entry.orderKey) &&
    entries.find((other) => other.orderKey === entry.orderKey && !other.rejection) !== entry
  );
}

/** Returns the entry to send next, or undefined. The groups in `deferredGroupIds` wait. */
export function selectNextEntry(entries, deferredGroupIds) {
  const creations = entries.filter((entry) => entry.stage === STAGES.creation);
  const isSendable = (entry) =>
    !entry.rejection &&
    !deferredGroupIds.has(entry.groupId) &&
    !hasPredecessor(entry, entries) &&
    !creations.some((creation) => dependsOnCreation(entry, creation));

  return [...entries].sort(compareEntries).find(isSendable);
}

/** Returns an exponential backoff with jitter after `failureCount` consecutive failed flushes. */
export function calculateRetryDelayMs(failureCount) {
  const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

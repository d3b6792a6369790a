/** Within a group, entries are sent by stage and then in the order that they were enqueued. */
export const STAGES = { creation: 0, content: 1, status: 2 };

const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

function compareEntries(a, b) {
  return a.stage - b.stage || a.sequenceNumber - b.sequenceNumber;
}

/**
 * Returns the entry to send next, or undefined. An entry waits while its group is in
 * `deferredGroupIds`, and while the creation of its group or of its `parentGroupId` is queued.
 */
export function selectNextEntry(entries, deferredGroupIds) {
  const uncreatedGroupIds = new Set(
    entries.filter((entry) => entry.stage === STAGES.creation).map((entry) => entry.groupId),
  );
  const isSendable = (entry) =>
    !entry.rejection &&
    !deferredGroupIds.has(entry.groupId) &&
    !uncreatedGroupIds.has(entry.parentGroupId) &&
    (entry.stage === STAGES.creation || !uncreatedGroupIds.has(entry.groupId));

  return entries.filter(isSendable).sort(compareEntries)[0];
}

/** Returns an exponential backoff with jitter after `failureCount` consecutive failed flushes. */
export function calculateRetryDelayMs(failureCount) {
  const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

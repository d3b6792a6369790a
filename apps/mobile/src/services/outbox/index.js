import { isRefusal } from '../errors.js';
import { openEntryQueue } from './entryQueue.js';
import { calculateRetryDelayMs, selectNextEntry } from './sendOrder.js';

export { STAGES } from './sendOrder.js';

/**
 * Opens a durable queue of idempotent API writes, stored under `name`. An entry has:
 * - `key`: a newer entry replaces the queued one with the same key.
 * - `operation`: selects the handlers given to `registerOperation`.
 * - `groupId`, `stage` and the optional `parentGroupId` and `orderKey`: see sendOrder.js.
 * - `request`: `{ method, url, data }`, passed to `sendRequest`.
 * - `label`: what the entry is, in the user's words.
 * - `optionalFields`: references in `request.data` to drop if the server refuses them.
 * `store` holds `{ entries, notices }`. An entry that the server refused has `rejection: { code }`.
 */
export async function openOutbox({ name, recordStore, sendRequest }) {
  const queue = await openEntryQueue(recordStore, name);
  const handlersByOperation = new Map();
  let isStopped = false;
  let isFlushRequested = false;
  let runningFlush = null;
  let failedFlushCount = 0;
  let retryTimer;

  async function handleRefusal(entry, error) {
    const handlers = handlersByOperation.get(entry.operation);
    const { request } = entry;
    const refusedField = entry.optionalFields?.find(
      (field) => error.fieldErrors[field] && request.data[field],
    );

    if (error.status === 401) {
      isStopped = true;
    } else if (refusedField) {
      await handlers?.onReferenceRefused?.(entry, refusedField);
      await queue.addNotice({
        id: `${entry.key}:${refusedField}`,
        label: entry.label,
        field: refusedField,
      });
      await queue.settleEntry(entry, {
        ...entry,
        request: { ...request, data: { ...request.data, [refusedField]: null } },
      });
    } else if (error.status === 410) {
      await handlers?.onDeleted?.(entry);
      await queue.settleEntry(entry);
    } else {
      await handlers?.onRefused?.(entry, error);
      await queue.settleEntry(entry, { ...entry, rejection: { code: error.code } });
    }
  }

  async function sendEntry(entry) {
    const { responseBody, error } = await sendRequest(entry.request, entry).then(
      (body) => ({ responseBody: body }),
      (cause) => ({ error: cause }),
    );
    // After `stop`, a later session may own the stored entries, so a late response changes nothing.
    if (isStopped) {
      return;
    }

    if (!error) {
      await handlersByOperation.get(entry.operation)?.onAcknowledged?.(entry, responseBody);
      await queue.settleEntry(entry);
    } else if (isRefusal(error)) {
      await handleRefusal(entry, error);
    } else {
      throw error;
    }
  }

  /** Sends every sendable entry, and returns whether a group failed and needs a retry. */
  async function sendQueuedEntries() {
    const deferredGroupIds = new Set();
    const getNextEntry = () => selectNextEntry(queue.store.getState().entries, deferredGroupIds);

    for (let entry = getNextEntry(); entry && !isStopped; entry = getNextEntry()) {
      try {
        await sendEntry(entry);
      } catch {
        deferredGroupIds.add(entry.groupId);
      }
    }
    return deferredGroupIds.size > 0;
  }

  async function runRequestedFlushes() {
    clearTimeout(retryTimer);
    while (isFlushRequested) {
      isFlushRequested = false;
      failedFlushCount = (await sendQueuedEntries()) ? failedFlushCount + 1 : 0;
    }
    runningFlush = null;
  }

  /** Sends the queued entries. One flush runs at a time; a call during one repeats it. */
  async function flushEntries() {
    isFlushRequested = true;
    runningFlush ??= runRequestedFlushes();
    await runningFlush;

    clearTimeout(retryTimer);
    if (failedFlushCount > 0 && !isStopped) {
      retryTimer = setTimeout(flushEntries, calculateRetryDelayMs(failedFlushCount));
    }
  }

  return {
    store: queue.store,
    flushEntries,
    dismissNotice: queue.removeNotice,

    /**
     * `handlers` may have `onAcknowledged`, `onDeleted` (410), `onReferenceRefused`, and `onRefused`
     * for any other refusal, which can prevent the rejection by enqueueing the entry again.
     */
    registerOperation(operation, handlers) {
      handlersByOperation.set(operation, handlers);
    },

    /**
     * In one storage transaction, queues `entries`, writes the local `records` and removes the
     * queued entries for which `isCancelled` is true. Resolves when that is durable.
     */
    async enqueue(changes) {
      await queue.addEntries(changes);
      flushEntries();
    },

    async retryRejectedEntries(isSelected = () => true) {
      await queue.clearRejections(isSelected);
      await flushEntries();
    },

    hasGroupEntries(groupId) {
      return queue.store.getState().entries.some((entry) => entry.groupId === groupId);
    },

    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}

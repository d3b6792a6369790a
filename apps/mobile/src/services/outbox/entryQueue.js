import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

/** Opens the stored entries and notices of an outbox. `store` changes only after storage has. */
export async function openEntryQueue(recordStore, name) {
  const entryPrefix = `${name}:entry:`;
  const noticePrefix = `${name}:notice:`;
  const storedEntries = (await recordStore.readRecords(entryPrefix)).filter(
    (entry) => entry.request,
  );
  const storedNotices = await recordStore.readRecords(noticePrefix);

  const store = createStore(() => ({
    entries: storedEntries.sort((a, b) => a.sequenceNumber - b.sequenceNumber),
    notices: storedNotices,
  }));
  const mutex = new Mutex();
  let lastSequenceNumber = storedEntries.at(-1)?.sequenceNumber ?? 0;

  async function writeEntries({ savedEntries = [], isRemoved = () => false, records = {} }) {
    const { entries } = store.getState();
    await recordStore.writeRecords({
      ...records,
      ...Object.fromEntries(
        entries.filter(isRemoved).map((entry) => [entryPrefix + entry.key, null]),
      ),
      ...Object.fromEntries(savedEntries.map((entry) => [entryPrefix + entry.key, entry])),
    });

    const savedKeys = new Set(savedEntries.map((entry) => entry.key));
    const unchangedEntries = entries.filter(
      (entry) => !isRemoved(entry) && !savedKeys.has(entry.key),
    );
    store.setState({
      entries: [...unchangedEntries, ...savedEntries].sort(
        (a, b) => a.sequenceNumber - b.sequenceNumber,
      ),
    });
  }

  function listRetryableEntries(isSelected) {
    return store
      .getState()
      .entries.filter((entry) => entry.rejection && isSelected(entry))
      .map((entry) => ({ ...entry, rejection: null }));
  }

  function addEntries({ entries = [], records, isCancelled = () => false }) {
    return mutex.runExclusive(() => {
      const newEntries = entries.map((entry, index) => ({
        ...entry,
        sequenceNumber: lastSequenceNumber + index + 1,
        rejection: null,
      }));
      lastSequenceNumber += entries.length;

      // A new write can remove the cause of a rejection in its group.
      const retriedEntries = listRetryableEntries(
        (queued) =>
          !isCancelled(queued) &&
          entries.some(({ groupId }) => groupId === queued.groupId) &&
          entries.every(({ key }) => key !== queued.key),
      );
      return writeEntries({
        savedEntries: [...retriedEntries, ...newEntries],
        isRemoved: isCancelled,
        records,
      });
    });
  }

  /** Replaces `sentEntry` with `nextEntry`, or removes it, unless a newer write has replaced it. */
  function settleEntry(sentEntry, nextEntry = null) {
    return mutex.runExclusive(async () => {
      const isSentVersion = (entry) => entry.sequenceNumber === sentEntry.sequenceNumber;
      if (store.getState().entries.some(isSentVersion)) {
        await writeEntries(
          nextEntry ? { savedEntries: [nextEntry] } : { isRemoved: isSentVersion },
        );
      }
    });
  }

  function clearRejections(isSelected) {
    return mutex.runExclusive(() =>
      writeEntries({ savedEntries: listRetryableEntries(isSelected) }),
    );
  }

  async function writeNotice(id, notice) {
    await recordStore.writeRecords({ [noticePrefix + id]: notice });
    const otherNotices = store.getState().notices.filter((other) => other.id !== id);
    store.setState({ notices: notice ? [...otherNotices, notice] : otherNotices });
  }

  return {
    store,
    addEntries,
    settleEntry,
    clearRejections,
    addNotice: (notice) => writeNotice(notice.id, notice),
    removeNotice: (id) => writeNotice(id, null),
  };
}

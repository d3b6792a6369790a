import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

const INBOX_KEY = 'watchInbox';

/** More than the entries of two whole rounds. */
const MAX_ACKNOWLEDGED_COUNT = 100;

const MISSING_ROUND_CODES = ['ROUND_DELETED', 'ROUND_NOT_FOUND'];

/** An entry that fails in any other way is not acknowledged, so the watch sends it again. */
const REJECTION_CODES = [
  'INVALID_INPUT',
  'PUTTS_EXCEED_STROKES',
  'ROUND_FINISHED',
  'ROUND_NOT_FOUND',
];

/**
 * Opens the receiver of a watch's entries. `store` holds `acknowledgedEntryIds`, and `rejections`:
 * the refused entries that the player has not dismissed, each with its error `code`.
 */
export async function openEntryInbox(
  { userId, recordStore, roundStore, roundSync },
  holeSelection,
) {
  const storedState = await recordStore.readRecord(INBOX_KEY);
  const store = createStore(() => ({ acknowledgedEntryIds: [], rejections: [], ...storedState }));
  const mutex = new Mutex();
  const getRound = (roundId) => roundStore.store.getState().roundsById[roundId];
  const isNew = (entry) => !store.getState().acknowledgedEntryIds.includes(entry.id);
  let isClosed = false;

  async function writeState(changes) {
    await recordStore.writeRecords({ [INBOX_KEY]: { ...store.getState(), ...changes } });
    store.setState(changes);
  }

  async function applyEntry(entry) {
    const { roundId, holeNumber, field, value, updatedAtMs } = entry;
    const round = getRound(roundId);
    if (field === 'hole') {
      if (round) {
        holeSelection.applyMove(round, entry);
      }
      return;
    }

    if (round) {
      holeSelection.keepCurrentHole(round);
    }
    const isParThree = round?.holes.some((hole) => hole.number === holeNumber && hole.par === 3);
    await roundStore.saveScore({
      roundId,
      holeNumber,
      changes: { [field]: value, ...(isParThree && { teeResult: 'na' }) },
      editedAt: new Date(updatedAtMs).toISOString(),
    });
  }

  /** Applies `entries` in order, and returns those that failed, each with its error `code`. */
  async function applyEntries(entries) {
    const failures = [];
    for (const entry of entries) {
      await applyEntry(entry).catch((error) => failures.push({ ...entry, code: error.code }));
    }
    return failures;
  }

  async function storeEntries(entries) {
    // Putts can be valid only with the strokes that follow them in the queue, or the reverse.
    const failures = await applyEntries(await applyEntries(entries));
    const hasTransientFailure = failures.some(({ code }) => !REJECTION_CODES.includes(code));
    // A refusal may be the result of another entry's transient failure, so it is not final yet.
    const [newRejections, retries] = hasTransientFailure ? [[], failures] : [failures, []];
    const handledIds = entries
      .map((entry) => entry.id)
      .filter((id) => !retries.some((entry) => entry.id === id));

    const { acknowledgedEntryIds, rejections } = store.getState();
    await writeState({
      acknowledgedEntryIds: [...acknowledgedEntryIds, ...handledIds].slice(-MAX_ACKNOWLEDGED_COUNT),
      rejections: [...rejections, ...newRejections],
    });
  }

  /** After a reinstall the phone lacks the round. Only the server can say that it does not exist. */
  async function downloadUnknownRound(roundId) {
    if (!getRound(roundId) && !roundStore.store.getState().deletedRoundIds.includes(roundId)) {
      await roundSync.downloadRound(roundId).catch((error) => {
        if (!MISSING_ROUND_CODES.includes(error.code)) {
          throw error;
        }
      });
    }
  }

  /** Stores and acknowledges this account's new entries. Never rejects: a failed entry is resent. */
  async function receiveEntries(reportedEntries) {
    const entries = reportedEntries.filter((entry) => entry.accountId === userId && isNew(entry));
    const roundIds = [...new Set(entries.map((entry) => entry.roundId))];

    await Promise.allSettled(
      roundIds.map(async (roundId) => {
        await downloadUnknownRound(roundId);
        await mutex.runExclusive(async () => {
          const newEntries = entries.filter((entry) => entry.roundId === roundId && isNew(entry));
          if (!isClosed && newEntries.length > 0) {
            await storeEntries(newEntries);
          }
        });
      }),
    );
  }

  function dismissRejections(ids) {
    return mutex.runExclusive(() =>
      writeState({ rejections: store.getState().rejections.filter(({ id }) => !ids.includes(id)) }),
    );
  }

  return {
    store,
    receiveEntries,
    dismissRejections,
    waitUntilIdle: () => mutex.waitForUnlock(),

    close() {
      isClosed = true;
      return mutex.waitForUnlock();
    },
  };
}

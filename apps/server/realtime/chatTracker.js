import { createRange } from '@pipit/domain/common';

/** Tracks which of an event's messages this process has emitted since `initialCounts` were read. */
export function createChatTracker(initialCounts) {
  const emittedSequenceNumbers = new Set();
  let checkedCounts = initialCounts;

  return {
    recordMessage: (message) => emittedSequenceNumbers.add(message.sequenceNumber),

    /** Returns whether `counts` show a deletion or a message that was not emitted since the last call. */
    detectMissedChange(counts) {
      const newSequenceNumbers = createRange(checkedCounts.messageCount + 1, counts.messageCount);
      const hasMissedChange =
        counts.deletedCount !== checkedCounts.deletedCount ||
        newSequenceNumbers.some((number) => !emittedSequenceNumbers.has(number));

      newSequenceNumbers.forEach((number) => emittedSequenceNumbers.delete(number));
      checkedCounts = counts;
      return hasMissedChange;
    },
  };
}

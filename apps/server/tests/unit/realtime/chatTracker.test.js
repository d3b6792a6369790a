import { describe, expect, test } from 'vitest';
import { createChatTracker } from '../../../realtime/chatTracker.js';

function createTracker(emittedSequenceNumbers) {
  const tracker = createChatTracker({ messageCount: 2, deletedCount: 0 });
  emittedSequenceNumbers.forEach((sequenceNumber) => tracker.recordMessage({ sequenceNumber }));
  return tracker;
}

describe('detectMissedChange', () => {
  test('is false when every new message was emitted', () => {
    expect(createTracker([4, 3]).detectMissedChange({ messageCount: 4, deletedCount: 0 })).toBe(
      false,
    );
  });

  test('is true for a lost message, even if an earlier one arrived late', () => {
    expect(createTracker([2]).detectMissedChange({ messageCount: 3, deletedCount: 0 })).toBe(true);
  });

  test('reports a lost message once', () => {
    const tracker = createTracker([]);
    tracker.detectMissedChange({ messageCount: 3, deletedCount: 0 });

    expect(tracker.detectMissedChange({ messageCount: 3, deletedCount: 0 })).toBe(false);
  });
});

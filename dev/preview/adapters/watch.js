import {
  applyStep,
  buildReport,
  EMPTY_WATCH_STATE,
  getCurrentHole,
  receiveSnapshot,
} from '@pipit/domain/watch';
import { nanoid } from 'nanoid';
import { createStore } from 'zustand/vanilla';
import { deviceStore } from '../deviceStore.js';

const STORAGE_KEY = 'watch';

/** Strokes are counted up tap by tap. The delay keeps a partial count off the leaderboard. */
const REPORT_DELAY_MS = 2000;
const REPORT_INTERVAL_MS = 20_000;

const listeners = new Set();
let storedSnapshotText = null;
let reportTimer;

deviceStore.setState({ isWatchInRange: true, watchGps: 'granted', ...deviceStore.getState() });

/** The simulated watch's own storage, which survives a restart of the phone app. */
export const watchStore = createStore(
  () => JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? EMPTY_WATCH_STATE,
);
watchStore.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));

export const phonePositionStore = createStore(() => ({ position: null }));

function hasMap(state) {
  return Boolean(getCurrentHole(state)?.map);
}

function needsPosition() {
  return deviceStore.getState().watchGps !== 'granted' && hasMap(watchStore.getState());
}

function scheduleReport(delayMs) {
  clearTimeout(reportTimer);
  reportTimer = setTimeout(() => {
    if (deviceStore.getState().isWatchInRange) {
      const text = JSON.stringify(buildReport(watchStore.getState(), needsPosition()));
      listeners.forEach((listener) => listener(text));
    }
    scheduleReport(REPORT_INTERVAL_MS);
  }, delayMs);
}

function deliverSnapshot() {
  if (storedSnapshotText && deviceStore.getState().isWatchInRange) {
    watchStore.setState((state) =>
      receiveSnapshot(state, JSON.parse(storedSnapshotText), Date.now()),
    );
  }
}

export function stepWatchField(field, delta) {
  watchStore.setState((state) =>
    applyStep(state, { field, delta, id: nanoid(), nowMs: Date.now() }),
  );
  scheduleReport(field === 'hole' ? 0 : REPORT_DELAY_MS);
}

deviceStore.subscribe((state, previous) => {
  if (state.isWatchInRange !== previous.isWatchInRange || state.watchGps !== previous.watchGps) {
    deliverSnapshot();
    scheduleReport(0);
  }
});

watchStore.subscribe((state, previous) => {
  if (hasMap(state) !== hasMap(previous)) {
    scheduleReport(0);
  }
});

export const watch = {
  sendSnapshot(text) {
    storedSnapshotText = text;
    deliverSnapshot();
  },

  sendPosition(text) {
    if (deviceStore.getState().isWatchInRange) {
      phonePositionStore.setState({ position: JSON.parse(text) });
    }
  },

  subscribe(listener) {
    listeners.add(listener);
    scheduleReport(0);
    return () => listeners.delete(listener);
  },
};

import { applyStep, buildReport, EMPTY_WATCH_STATE, receiveSnapshot } from '@pipit/domain/watch';

/**
 * Returns a watch adapter together with the watch behind it, which receives while `isInRange`.
 * `tap` only queues an entry. `deliverReport` resolves when the phone has dealt with the report.
 */
export function createFakeWatch() {
  const listeners = new Set();
  let entryCount = 0;

  const watch = {
    state: EMPTY_WATCH_STATE,
    positions: [],
    isInRange: true,

    sendSnapshot(text) {
      if (watch.isInRange) {
        watch.state = receiveSnapshot(watch.state, JSON.parse(text), Date.now());
      }
    },

    sendPosition: (text) => watch.positions.push(JSON.parse(text)),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Taps plus on `field` `count` times, or minus for a negative `count`. */
    tap(field, count) {
      for (let index = 0; index < Math.abs(count); index += 1) {
        entryCount += 1;
        const step = {
          field,
          delta: Math.sign(count),
          id: `entry-${entryCount}`,
          nowMs: Date.now(),
        };
        watch.state = applyStep(watch.state, step);
      }
    },

    buildReport: (changes) => ({ ...buildReport(watch.state, false), ...changes }),

    deliverReport: (report = watch.buildReport()) =>
      Promise.all([...listeners].map((listener) => listener(JSON.stringify(report)))),
  };
  return watch;
}

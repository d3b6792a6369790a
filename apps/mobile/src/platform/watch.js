import { Platform } from 'react-native';

/**
 * The link to a paired watch. Every message is JSON text, and a send without a watch does nothing.
 * - `sendSnapshot(text)` replaces the last snapshot, which the system delivers when it can.
 * - `sendPosition(text)` is delivered now or never.
 * - `subscribe(listener)` calls `listener(text)` for each report, and returns the unsubscriber.
 *
 * Each implementation needs a native module that only its platform has, so it loads with `require`.
 */
export const watch =
  Platform.OS === 'ios'
    ? require('./appleWatch.js').appleWatch
    : require('./wearWatch.js').wearWatch;

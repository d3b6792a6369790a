import {
  sendMessage,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';
import { appleWatch } from '../../src/platform/appleWatch.js';
import WearLink from '../../src/platform/specs/NativeWearLink.js';
import { wearWatch } from '../../src/platform/wearWatch.js';

jest.mock('react-native-watch-connectivity', () => ({
  sendMessage: jest.fn(),
  updateApplicationContext: jest.fn(),
  watchEvents: { addListener: jest.fn(() => jest.fn()) },
}));
jest.mock('../../src/platform/specs/NativeWearLink.js', () => ({
  sendSnapshot: jest.fn(),
  sendPosition: jest.fn(),
  emitStoredReports: jest.fn(),
  onReport: jest.fn(() => ({ remove: jest.fn() })),
}));

describe('on iOS', () => {
  test('a snapshot goes out as the application context and as a live message', () => {
    appleWatch.sendSnapshot('snapshot');

    expect(updateApplicationContext).toHaveBeenCalledWith({ text: 'snapshot' });
    expect(sendMessage).toHaveBeenCalledWith({ text: 'snapshot' }, undefined, expect.any(Function));
  });

  test('a position does not replace the application context', () => {
    appleWatch.sendPosition('position');

    expect(sendMessage.mock.lastCall[0]).toEqual({ text: 'position' });
    expect(updateApplicationContext).not.toHaveBeenCalled();
  });

  test('reports arrive from live messages and from queued user info', () => {
    const listener = jest.fn();
    appleWatch.subscribe(listener);
    const handlers = Object.fromEntries(watchEvents.addListener.mock.calls);

    handlers.message({ text: 'first' }, null);
    handlers['user-info']([{ text: 'second' }, { text: 'third' }]);

    expect(listener.mock.calls).toEqual([['first'], ['second'], ['third']]);
  });

  test('unsubscribing removes both listeners', () => {
    appleWatch.subscribe(jest.fn())();

    const callCounts = watchEvents.addListener.mock.results.map(
      ({ value }) => value.mock.calls.length,
    );
    expect(callCounts).toEqual([1, 1]);
  });
});

describe('on Android', () => {
  test.each(['sendSnapshot', 'sendPosition'])(
    '%s passes its text to the native module',
    (method) => {
      wearWatch[method]('text');

      expect(WearLink[method]).toHaveBeenCalledWith('text');
    },
  );

  test('a new subscriber gets the reports that the Data Layer has stored', () => {
    const listener = jest.fn();
    WearLink.emitStoredReports.mockImplementationOnce(() =>
      WearLink.onReport.mock.lastCall[0]('report'),
    );

    wearWatch.subscribe(listener);

    expect(listener).toHaveBeenCalledWith('report');
  });

  test('unsubscribing removes the listener', () => {
    wearWatch.subscribe(jest.fn())();

    expect(WearLink.onReport.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
  });
});

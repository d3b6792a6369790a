import { io } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';

const JOIN_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 3000;

/** Keeps the socket open while one screen of an event gives way to the next. */
const IDLE_DELAY_MS = 5000;

/**
 * Returns the app's one socket. It is connected while the app is online, in the foreground and
 * watching an event, and it joins the event that was watched last. `listeners` maps a server event
 * to its handler. `store` holds `{ liveEventId, hasFailed }`.
 */
export function createSocketManager(core, { listeners, onJoinSettled }) {
  const { token, deviceState, platformAdapters, onSessionExpired } = core;
  const store = createStore(() => ({ liveEventId: null, hasFailed: false }));
  const socket = io(platformAdapters.appConfig.apiUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
  let watchers = [];
  let requestedEventId = null;
  let isClosed = false;
  let syncTimer;

  /** Resolves to whether the server accepted `eventId` or refused it permanently. */
  async function joinEvent(eventId) {
    requestedEventId = eventId;
    store.setState({ liveEventId: null });
    const { ok, error } = await socket
      .timeout(JOIN_TIMEOUT_MS)
      .emitWithAck('join', { eventId })
      .catch((cause) => ({ ok: false, error: cause }));
    if (requestedEventId !== eventId) {
      return true;
    }

    const isSettled = ok || error.code === 'EVENT_NOT_FOUND';
    requestedEventId = ok ? eventId : null;
    store.setState({ liveEventId: requestedEventId, hasFailed: !isSettled });
    if (isSettled) {
      onJoinSettled(eventId);
    }
    return isSettled;
  }

  async function syncConnection() {
    clearTimeout(syncTimer);
    const { isOnline, isForeground } = deviceState.store.getState();
    const eventId = watchers.at(-1)?.eventId;

    if (isClosed || !isOnline || !isForeground || !eventId) {
      socket.disconnect();
      store.setState({ hasFailed: false });
    } else if (!socket.active) {
      socket.connect();
    } else if (socket.connected && eventId !== requestedEventId && !(await joinEvent(eventId))) {
      syncTimer = setTimeout(syncConnection, RETRY_DELAY_MS);
    }
  }

  function scheduleSync(delayMs) {
    clearTimeout(syncTimer);
    if (!isClosed) {
      syncTimer = setTimeout(syncConnection, delayMs);
    }
  }

  // Socket.IO reconnects by itself, except after the server has refused or ended the connection.
  socket.on('connect', syncConnection);
  socket.on('connect_error', (error) => {
    store.setState({ hasFailed: true });
    if (error.data?.code === 'UNAUTHENTICATED') {
      onSessionExpired();
    } else if (!socket.active) {
      scheduleSync(RETRY_DELAY_MS);
    }
  });
  socket.on('disconnect', (reason) => {
    requestedEventId = null;
    store.setState({ liveEventId: null, hasFailed: true });
    if (reason === 'io server disconnect') {
      scheduleSync(RETRY_DELAY_MS);
    }
  });
  Object.entries(listeners).forEach(([name, listener]) => socket.on(name, listener));
  deviceState.store.subscribe(syncConnection);

  return {
    store,

    /** Receives the updates of an event until the returned function is called. */
    watchEvent(eventId) {
      const watcher = { eventId };
      watchers = [...watchers, watcher];
      syncConnection();
      return () => {
        watchers = watchers.filter((other) => other !== watcher);
        scheduleSync(IDLE_DELAY_MS);
      };
    },

    /** Joins again, because the server ends a subscription when the user leaves its event. */
    renewSubscription() {
      requestedEventId = null;
      syncConnection();
    },

    close() {
      isClosed = true;
      syncConnection();
    },
  };
}

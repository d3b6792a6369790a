import { View } from 'react-native';
import { CREDENTIALS_SECRET_NAME } from '../../src/services/authService.js';
import { createFakeApi } from './fakeApi.js';
import { addRoundRoutes } from './fakeRoundRoutes.js';
import { createFakeWatch } from './fakeWatch.js';
import { COURSE, USER } from './fixtures.js';

function createEmitter() {
  const listeners = new Set();
  return {
    listeners,
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createMemoryStorage() {
  const storage = { databases: new Map(), writtenKeys: [], isFull: false };

  storage.openDatabase = (name) => {
    const texts = storage.databases.get(name) ?? new Map();
    storage.databases.set(name, texts);
    return {
      getItem: async (key) => texts.get(key) ?? null,
      getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, texts.get(key) ?? null])),
      getAllKeys: async () => [...texts.keys()],
      removeMany: async (keys) => keys.forEach((key) => texts.delete(key)),
      clear: async () => texts.clear(),
      async setMany(entries) {
        if (storage.isFull) {
          throw new Error('database or disk is full');
        }
        storage.writtenKeys.push(...Object.keys(entries));
        Object.entries(entries).forEach(([key, text]) => texts.set(key, text));
      },
    };
  };
  return storage;
}

function createDefaultApi(course) {
  const api = createFakeApi();
  api.addRoute('GET /courses', () => ({ items: [course], nextCursor: null }));
  api.addRoute(`GET /courses/${course.id}`, () => course);
  return api;
}

/**
 * Returns an in-memory phone whose storage outlives any app or session opened on it, with `api`,
 * a fake server that has `course` and the round endpoints. `adapters` adds to `platformAdapters`.
 */
export function createTestDevice({ user = USER, course = COURSE, adapters = {} } = {}) {
  const api = createDefaultApi(course);
  const secrets = new Map(
    user ? [[CREDENTIALS_SECRET_NAME, JSON.stringify({ token: 'token', user })]] : [],
  );
  const connectivityChanges = createEmitter();
  const positions = createEmitter();
  const device = {
    api,
    serverRounds: addRoundRoutes(api),
    secrets,
    storage: createMemoryStorage(),
    isOnline: true,
    locationPermission: 'granted',
  };

  device.setOnline = (isOnline) => {
    device.isOnline = isOnline;
    api.isReachable = isOnline;
    connectivityChanges.emit(isOnline);
  };
  device.moveTo = (position) =>
    positions.emit({ accuracyM: 4, timestampMs: Date.now(), ...position });
  device.isGpsRunning = () => positions.listeners.size > 0;

  device.platformAdapters = {
    AerialMap: (props) => <View testID="aerial-map" {...props} />,
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    // Port 0 is not connectable, so a socket opened in a test reaches nothing.
    appConfig: { apiUrl: 'http://127.0.0.1:0', hasMapsKey: true },
    clipboard: { readText: jest.fn(async () => ''), writeText: jest.fn() },
    connectivity: {
      subscribe(listener) {
        listener(device.isOnline);
        return connectivityChanges.subscribe(listener);
      },
    },
    files: {
      storeFile: jest.fn(async () => {}),
      deletePath: jest.fn(async () => {}),
      deleteTemporaryFiles: jest.fn(async () => {}),
      getFileUri: async (storedPath) => `file:///${storedPath}`,
      createFormPart: async (storedPath) => storedPath,
      writeTemporaryFile: jest.fn(async (fileName) => `file:///${fileName}`),
    },
    location: {
      checkPermission: async () => device.locationPermission,
      requestPermission: async () => device.locationPermission,
      watchPosition: positions.subscribe,
    },
    mediaSources: { resolveSource: async (uri) => ({ uri }) },
    secureStorage: {
      readSecret: async (name) => secrets.get(name) ?? null,
      writeSecret: async (name, secret) => secrets.set(name, secret),
      deleteSecret: async (name) => secrets.delete(name),
    },
    share: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    socialSignIn: { providers: [] },
    storage: device.storage,
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
    watch: createFakeWatch(),
    ...adapters,
  };
  return device;
}

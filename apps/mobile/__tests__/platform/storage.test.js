import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { secureStorage } from '../../src/platform/secureStorage.js';
import { storage } from '../../src/platform/storage.js';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

describe('storage', () => {
  const KEYS = Array.from({ length: 2000 }, (unused, index) => `shot:${index}`);
  const TEXTS_BY_KEY = Object.fromEntries(KEYS.map((key) => [key, 'text']));
  const database = {
    getMany: jest.fn(async (keys) => Object.fromEntries(keys.map((key) => [key, 'text']))),
    setMany: jest.fn(),
    removeMany: jest.fn(),
  };
  createAsyncStorage.mockReturnValue(database);

  test('opens a separate database for each name', () => {
    storage.openDatabase('pipit-user-mina');

    expect(createAsyncStorage).toHaveBeenCalledWith('pipit-user-mina');
  });

  test.each([
    ['getMany', KEYS],
    ['setMany', TEXTS_BY_KEY],
    ['removeMany', KEYS],
  ])("%s stays within SQLite's limit of 999 variables", async (methodName, argument) => {
    await storage.openDatabase('pipit-user-mina')[methodName](argument);

    const keyCounts = database[methodName].mock.calls.map(([batch]) => Object.keys(batch).length);
    expect(keyCounts).toEqual([999, 999, 2]);
  });

  test('returns the values of every batch', async () => {
    expect(await storage.openDatabase('pipit-user-mina').getMany(KEYS)).toEqual(TEXTS_BY_KEY);
  });

  test('stores a newer write after a slower, older one', async () => {
    const storedTexts = [];
    database.setMany
      .mockImplementationOnce(async ({ round }) => {
        await new Promise((resolve) => {
          setImmediate(resolve);
        });
        storedTexts.push(round);
      })
      .mockImplementationOnce(async ({ round }) => storedTexts.push(round));
    const { setMany } = storage.openDatabase('pipit-user-mina');

    await Promise.all([setMany({ round: 'older' }), setMany({ round: 'newer' })]);

    expect(storedTexts).toEqual(['older', 'newer']);
  });

  test('rejects a write when one of its batches fails', async () => {
    database.setMany.mockResolvedValueOnce().mockRejectedValueOnce(new Error('Disk is full'));

    const write = storage.openDatabase('pipit-user-mina').setMany(TEXTS_BY_KEY);

    await expect(write).rejects.toThrow('Disk is full');
  });
});

describe('secureStorage', () => {
  test('writes a secret that a locked phone can read without a prompt', async () => {
    await secureStorage.writeSecret('credentials', 'token');

    expect(setGenericPassword).toHaveBeenCalledWith('credentials', 'token', {
      service: 'credentials',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  test('reads a secret by its service name', async () => {
    getGenericPassword.mockResolvedValue({ username: 'credentials', password: 'token' });

    expect(await secureStorage.readSecret('credentials')).toBe('token');
    expect(getGenericPassword).toHaveBeenCalledWith({ service: 'credentials' });
  });

  test('reads a missing secret as null', async () => {
    getGenericPassword.mockResolvedValue(false);

    expect(await secureStorage.readSecret('credentials')).toBeNull();
  });

  test('deletes a secret by its service name', async () => {
    await secureStorage.deleteSecret('credentials');

    expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'credentials' });
  });
});

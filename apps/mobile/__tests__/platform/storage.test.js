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

test('storage opens a separate database for each name', () => {
  storage.openDatabase('pipit-user-mina');

  expect(createAsyncStorage).toHaveBeenCalledWith('pipit-user-mina');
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

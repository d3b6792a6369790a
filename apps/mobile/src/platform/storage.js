import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const storage = {
  /** Returns the key-value database `name`. Its `setMany` is one transaction. */
  openDatabase: (name) => createAsyncStorage(name),
};

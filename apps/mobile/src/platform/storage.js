import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

/** The library binds one SQL variable for each key, and before Android 12 SQLite allows only 999. */
const MAX_BATCH_SIZE = 999;

// The library runs calls on a thread pool, where an older write could overwrite a newer one.
const mutex = new Mutex();

/** Resolves to the result of `processBatch` for each batch of `items`, run in order. */
function runInBatches(items, processBatch) {
  return mutex.runExclusive(async () => {
    const results = [];
    for (let index = 0; index < items.length; index += MAX_BATCH_SIZE) {
      results.push(await processBatch(items.slice(index, index + MAX_BATCH_SIZE)));
    }
    return results;
  });
}

export const storage = {
  /**
   * Returns the key-value database `name`. Its calls take effect in order, and a write of up to 999
   * keys is one transaction.
   */
  openDatabase(name) {
    const database = createAsyncStorage(name);

    return {
      getItem: (key) => mutex.runExclusive(() => database.getItem(key)),
      getAllKeys: () => mutex.runExclusive(() => database.getAllKeys()),
      clear: () => mutex.runExclusive(() => database.clear()),

      async getMany(keys) {
        return Object.assign({}, ...(await runInBatches(keys, (batch) => database.getMany(batch))));
      },

      async setMany(textsByKey) {
        await runInBatches(Object.entries(textsByKey), (batch) =>
          database.setMany(Object.fromEntries(batch)),
        );
      },

      async removeMany(keys) {
        await runInBatches(keys, (batch) => database.removeMany(batch));
      },
    };
  },
};

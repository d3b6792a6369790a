import { AppError } from './errors.js';

const FORMAT_VERSION = 1;

/** Marks a key as deleted inside a `setMany` transaction, which cannot remove keys. */
const DELETED_TEXT = '';

function encodeRecord(value) {
  return value === null ? DELETED_TEXT : JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Returns null for a missing or unreadable record. An unreadable one stays in storage. */
function decodeRecord(text) {
  try {
    const { formatVersion, value = null } = JSON.parse(text);
    return formatVersion === FORMAT_VERSION ? value : null;
  } catch {
    return null;
  }
}

/** Returns a store of versioned JSON records, one for each key of the key-value `database`. */
function createRecordStore(database) {
  async function readRecord(key) {
    return decodeRecord(await database.getItem(key));
  }

  /** Returns the readable records whose key starts with `keyPrefix`. */
  async function readRecords(keyPrefix) {
    const keys = (await database.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const texts = Object.values(await database.getMany(keys));
    return texts.map(decodeRecord).filter((value) => value !== null);
  }

  /** Writes `records`, an object from key to value, atomically. A null value deletes its key. */
  async function writeRecords(records) {
    const keys = Object.keys(records);
    const deletedKeys = keys.filter((key) => records[key] === null);
    const isDeletionOnly = deletedKeys.length === keys.length;
    try {
      await (isDeletionOnly
        ? database.removeMany(deletedKeys)
        : database.setMany(
            Object.fromEntries(keys.map((key) => [key, encodeRecord(records[key])])),
          ));
    } catch (cause) {
      throw new AppError('STORAGE_FAILED', `Cannot write keys ${keys.join(', ')}`, { cause });
    }

    if (!isDeletionOnly && deletedKeys.length > 0) {
      // The marked keys already read as deleted, so a failure here changes nothing.
      await database.removeMany(deletedKeys).catch(() => {});
    }
  }

  /** Writes records that can be fetched or derived again, and ignores a failure. */
  function cacheRecords(records) {
    return writeRecords(records).catch(() => {});
  }

  return {
    readRecord,
    readRecords,
    writeRecords,
    cacheRecords,
    clearRecords: () => database.clear(),
  };
}

/** Each account has its own database, so no other account can read or upload its records. */
export function openUserRecords(storage, userId) {
  return createRecordStore(storage.openDatabase(`pipit-user-${userId}`));
}

/** Opens the settings that belong to the phone and not to an account. */
export function openDeviceRecords(storage) {
  return createRecordStore(storage.openDatabase('pipit-device'));
}

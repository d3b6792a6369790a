import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { deviceStore } from '../deviceStore.js';

function assertFreeSpace() {
  if (deviceStore.getState().isStorageFull) {
    throw new Error('The simulated storage is full');
  }
}

async function fetchBlob(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`${url} responded with status ${response.status}`);
  }
  return response.blob();
}

function readAsDataUrl(blob) {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });
}

export const storage = {
  openDatabase(name) {
    const database = createAsyncStorage(name);
    return Object.assign(Object.create(database), {
      async setMany(entries) {
        assertFreeSpace();
        await database.setMany(entries);
      },
    });
  },
};

export const secureStorage = {
  readSecret: async (name) => localStorage.getItem(name),
  writeSecret: async (name, secret) => localStorage.setItem(name, secret),
  deleteSecret: async (name) => localStorage.removeItem(name),
};

/** A browser's image and video elements cannot send a header, so the media is fetched first. */
export const mediaSources = {
  async resolveSource(url, token) {
    return {
      uri: URL.createObjectURL(
        await fetchBlob(url, { headers: { Authorization: `Bearer ${token}` } }),
      ),
    };
  },
};

const dataUrlsByPath = createAsyncStorage('preview-files');

export const files = {
  async storeFile(sourceUri, storedPath) {
    assertFreeSpace();
    await dataUrlsByPath.setItem(storedPath, await readAsDataUrl(await fetchBlob(sourceUri)));
  },

  getFileUri: (storedPath) => dataUrlsByPath.getItem(storedPath),

  async deletePath(storedPath) {
    const paths = await dataUrlsByPath.getAllKeys();
    await dataUrlsByPath.removeMany(
      paths.filter((path) => `${path}/`.startsWith(`${storedPath}/`)),
    );
  },

  async createFormPart(storedPath, mimeType) {
    return new File(
      [await fetchBlob(await files.getFileUri(storedPath))],
      storedPath.split('/').at(-1),
      { type: mimeType },
    );
  },

  writeTemporaryFile: async (fileName, text) => URL.createObjectURL(new File([text], fileName)),

  // Object URLs end with the page.
  deleteTemporaryFiles: async () => {},
};

import { AppError } from '../errors.js';

/** Returns the functions that read the image of a stored card, from the phone or else the server. */
export function createCardImages({ platformAdapters, token }) {
  const { appConfig, files, mediaSources, photoLibrary, share } = platformAdapters;

  async function resolveImageSource(card) {
    return card.storedPath
      ? { uri: await files.getFileUri(card.storedPath) }
      : mediaSources.resolveSource(appConfig.apiUrl + card.imagePath, token);
  }

  async function exportImage(card) {
    try {
      return await photoLibrary.exportImage(await resolveImageSource(card));
    } catch (cause) {
      const code = card.storedPath ? 'STORAGE_FAILED' : 'NETWORK_ERROR';
      throw new AppError(code, `Cannot export card ${card.id}`, { cause });
    }
  }

  return {
    resolveImageSource,

    async shareImage(card) {
      await share.shareFile({ uri: await exportImage(card), mimeType: 'image/jpeg' });
    },

    async saveImage(card) {
      await photoLibrary.saveImage(await exportImage(card)).catch((cause) => {
        throw new AppError('STORAGE_FAILED', `Cannot add card ${card.id} to the library`, {
          cause,
        });
      });
    },
  };
}

import { copyFile, downloadFile } from '@dr.pogodin/react-native-fs';
import { Image } from 'react-native';
import { createTemporaryPath } from './temporaryFiles.js';

/** Resolves to `{ uri, width, height }`, with the size in pixels after the EXIF rotation. */
export async function describePhoto(uri) {
  const { width, height } = await Image.getSize(uri);
  return { uri, width, height };
}

async function downloadImage({ uri, headers }, filePath) {
  const { statusCode } = await downloadFile({ fromUrl: uri, headers, toFile: filePath }).promise;
  if (statusCode !== 200) {
    throw new Error(`${uri} responded with status ${statusCode}`);
  }
  // A captive portal's page also has status 200, and fails here.
  await describePhoto(`file://${filePath}`);
}

/**
 * Copies the stored or remote JPEG `source`, `{ uri, headers? }`, to a temporary file, and resolves
 * to its URI. On Android, the share sheet reads only the cache directory.
 */
export async function exportImage(source) {
  const filePath = await createTemporaryPath('jpg');
  await (source.uri.startsWith('file:')
    ? copyFile(source.uri, filePath)
    : downloadImage(source, filePath));
  return `file://${filePath}`;
}

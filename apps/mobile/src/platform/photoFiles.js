import { Image } from 'react-native';

/** Resolves to `{ uri, width, height }`, with the size in pixels after the EXIF rotation. */
export async function describePhoto(uri) {
  const { width, height } = await Image.getSize(uri);
  return { uri, width, height };
}

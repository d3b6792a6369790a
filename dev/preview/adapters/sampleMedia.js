import { PHOTO_SCENES } from '../../media/scenes.js';

const MEDIA_URL = `${window.location.origin}/preview/media`;

export function getSamplePhoto(sceneName) {
  const { width, height } = PHOTO_SCENES[sceneName];
  return { uri: `${MEDIA_URL}/photos/${sceneName}.jpg`, width, height };
}

export function getFirstFrameUri(sceneName) {
  return `${MEDIA_URL}/swings/${sceneName}.jpg`;
}

export async function loadSampleClip(sceneName) {
  const response = await fetch(`${MEDIA_URL}/swings/${sceneName}.mp4`);
  return { uri: URL.createObjectURL(await response.blob()), mimeType: 'video/mp4' };
}

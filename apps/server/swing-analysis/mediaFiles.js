export const RENDITION_FILE_NAME = 'rendition.mp4';
export const SKELETON_FILE_NAME = 'skeleton.json';

export function getStillFileName(phaseName) {
  return `${phaseName}.jpg`;
}

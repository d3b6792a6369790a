export function RoundPhotoCards() {
  return null;
}

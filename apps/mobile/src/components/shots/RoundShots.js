export function RoundShots() {
  return null;
}

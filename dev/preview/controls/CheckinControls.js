export function CheckinControls() {
  return null;
}

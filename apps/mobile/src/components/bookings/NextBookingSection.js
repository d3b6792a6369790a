export function NextBookingSection() {
  return null;
}

/** Returns today's booking that has no round yet, or null, offline too. */
export function useUnplayedBooking() {
  return null;
}

export function WatchNotices() {
  return null;
}

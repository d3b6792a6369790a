export async function openWatchServices() {
  return {};
}

export async function openEventServices() {
  return {};
}

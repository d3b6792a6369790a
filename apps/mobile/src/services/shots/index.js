export async function openShotServices() {
  return {};
}

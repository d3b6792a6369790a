export async function openSwingServices() {
  return {};
}

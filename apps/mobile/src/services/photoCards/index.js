export async function openPhotoCardServices() {
  return {};
}

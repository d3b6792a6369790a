export async function seedShots() {
  return null;
}

export async function seedSwings() {
  return null;
}

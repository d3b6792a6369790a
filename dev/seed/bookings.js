export async function seedBookings() {
  return null;
}

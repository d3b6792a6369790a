export function createFakeWatch() {
  return {};
}

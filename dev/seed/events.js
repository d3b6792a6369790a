export async function startSampleEvent() {
  return () => {};
}

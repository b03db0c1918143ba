export function createMediaAdapters() {
  return {};
}

export function createViewingAdapters() {
  return {};
}

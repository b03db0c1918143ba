export function createCallAdapters() {
  return {};
}

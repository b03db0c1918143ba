export function createViewingServices() {
  return {};
}

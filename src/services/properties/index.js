export function createPropertyServices() {
  return {};
}

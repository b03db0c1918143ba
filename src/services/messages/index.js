export function createMessageServices() {
  return {};
}

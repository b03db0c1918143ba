export function createCallServices() {
  return {};
}

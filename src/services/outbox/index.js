export function createOutboxServices() {
  return {};
}

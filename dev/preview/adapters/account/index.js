export function createAccountAdapters() {
  return {};
}

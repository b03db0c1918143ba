export function HostViewingsScreen() {
  return null;
}

export function TenantViewingsScreen() {
  return null;
}

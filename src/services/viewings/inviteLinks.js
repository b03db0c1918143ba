export function createInviteLinkService() {
  return {};
}

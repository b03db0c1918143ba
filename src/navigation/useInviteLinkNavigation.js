export function useInviteLinkNavigation() {}

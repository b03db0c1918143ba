export const mediaErrorMessages = {};

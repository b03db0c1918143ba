export const noteErrorMessages = {};

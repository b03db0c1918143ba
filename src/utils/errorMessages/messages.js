export const messageErrorMessages = {};

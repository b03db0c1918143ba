export const reportErrorMessages = {};

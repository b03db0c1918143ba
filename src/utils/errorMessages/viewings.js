export const viewingErrorMessages = {};

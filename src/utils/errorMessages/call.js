export const callErrorMessages = {};

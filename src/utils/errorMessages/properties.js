export const propertyErrorMessages = {};

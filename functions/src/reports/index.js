export const functionDefinitions = {};

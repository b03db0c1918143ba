export const propertyRoutes = [];

export const viewingRoutes = [];

export const publicViewingRoutes = [];

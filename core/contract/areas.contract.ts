export const areasRoutes = {};

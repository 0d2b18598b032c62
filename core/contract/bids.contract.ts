export const bidsRoutes = {};

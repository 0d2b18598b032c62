export const timeclockRoutes = {};

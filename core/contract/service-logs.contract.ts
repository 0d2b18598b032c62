export const serviceLogsRoutes = {};

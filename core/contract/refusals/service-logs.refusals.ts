export const serviceLogsRefusals = {};

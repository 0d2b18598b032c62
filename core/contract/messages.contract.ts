export type MessageFrame = never;

export const messagesRoutes = {};

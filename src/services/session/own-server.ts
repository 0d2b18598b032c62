/** The server that the app came from. A phone app came from none. */
export const ownServerUrl: string | null = null;

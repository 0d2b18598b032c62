export const ownServerUrl: string | null = window.location.origin;

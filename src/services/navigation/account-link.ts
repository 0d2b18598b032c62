/** A link that lets someone in: the emailed one, or the server's first-run one. */
export interface AccountLink {
  kind: 'sign-in' | 'setup';
  token: string;
  /** The address of the server that made the link. */
  server: string | null;
}

// React Native's URL class reads neither custom schemes nor fragments reliably.
const LINK =
  /(?:(https?:\/\/[^\s?#]+?)\/app\/|janitorialstaff:\/\/)(sign-in|setup)\/?([?#]\S*)/i;

function parameter(name: string, from: string): string | null {
  const value = from.match(new RegExp(`[?#&]${name}=([^&#<>"')]+)`))?.[1];
  try {
    return value ? decodeURIComponent(value) : null;
  } catch {
    return null;
  }
}

/** Finds a link in a URL or in pasted text. */
export function readAccountLink(text: string): AccountLink | null {
  const [, webServer, kind, parameters = ''] = text.match(LINK) ?? [];
  const token = parameter('token', parameters)?.match(/^[\w-]+/)?.[0];
  if (!token) {
    return null;
  }
  return {
    kind: kind === 'setup' ? 'setup' : 'sign-in',
    token,
    server: webServer ?? parameter('server', parameters),
  };
}

/** The address that an invitation's link was sent to. */
export function readInvitedEmail(url: string): string | null {
  return parameter('email', url.replace(/'/g, '%27'));
}

export function webLinkOf({ kind, server, token }: AccountLink): string {
  return `${server}/app/${kind}#token=${token}`;
}

export function phoneLinkOf({ kind, server, token }: AccountLink): string {
  return `janitorialstaff://${kind}?server=${encodeURIComponent(server ?? '')}&token=${token}`;
}

export type ServerAddress =
  { url: string } | { problem: 'not_an_address' | 'https_required' };

// React Native's URL class accepts almost anything, and normalises nothing.
const ADDRESS =
  /^(?:(https?):\/\/)?([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(?::(\d{1,5}))?(?:[/?#].*)?$/;

const USUAL_PORTS: Record<string, string> = { http: '80', https: '443' };

/** One spelling for each server, from a host name or any link into the app. */
export function parseServerAddress(
  typed: string,
  { allowHttp }: { allowHttp: boolean },
): ServerAddress {
  const [, scheme = 'https', host, port] =
    ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  if (!host || Number(port) > 65_535) {
    return { problem: 'not_an_address' };
  }
  if (scheme === 'http' && !allowHttp) {
    return { problem: 'https_required' };
  }
  const suffix = port && port !== USUAL_PORTS[scheme] ? `:${port}` : '';
  return { url: `${scheme}://${host}${suffix}` };
}

import { once } from 'node:events';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import net, { type AddressInfo } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import { Refusal } from '../../core/contract/refusal';

const refusalsByStatus = {
  401: new Refusal('signed_out'),
  402: new Refusal('subscription_required'),
  403: new Refusal('forbidden'),
  422: new Refusal('unreadable_request', { cause: 'switched to fail' }),
  429: new Refusal('too_many_requests'),
  500: new Refusal('server_fault'),
};

/**
 * 503 and `portal` are pages that someone else wrote. With `slow` and
 * `replyLost` the server does the work: its reply is held until `heal`, or cut.
 */
export type Failure =
  | keyof typeof refusalsByStatus
  | 503
  | 'portal'
  | 'unreachable'
  | 'slow'
  | 'replyLost';

interface Scope {
  /** The start of `METHOD /path`, such as `POST /punches`. Everything unless given. */
  only?: string;
  times?: number;
}

export interface FailureSwitch {
  url: string;
  /** Every request so far, as `METHOD /path`. */
  requests: string[];
  /** The oldest failure that matches a request applies to it. */
  fail(failure: Failure, scope?: Scope): void;
  heal(): void;
  /** How many replies `slow` is holding. */
  heldCount(): number;
  cutSockets(): void;
  close(): Promise<void>;
}

function answerWith(failure: Failure, response: ServerResponse): void {
  if (failure === 'unreachable') {
    response.destroy();
  } else if (failure in refusalsByStatus) {
    const refusal = refusalsByStatus[failure as keyof typeof refusalsByStatus];
    response.writeHead(refusal.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(refusal.toReply()));
  } else {
    response.writeHead(failure === 503 ? 503 : 200, {
      'content-type': 'text/html',
    });
    response.end('<html><h1>Not the server that you asked for</h1></html>');
  }
}

/**
 * A loopback proxy in front of a test's server that fails on demand.
 * A function chooses a server for each request, or none while all are down.
 */
export async function startFailureSwitch(
  serverUrl: string | (() => string | undefined),
): Promise<FailureSwitch> {
  const chooseServer = (): URL | null =>
    URL.parse(typeof serverUrl === 'string' ? serverUrl : (serverUrl() ?? ''));
  const requests: string[] = [];
  const tunnels = new Set<Duplex>();
  let rules: (Required<Scope> & { failure: Failure })[] = [];
  let held: (() => void)[] = [];

  function failureFor({
    method,
    url = '',
  }: IncomingMessage): Failure | undefined {
    const line = `${method} ${url.split('?')[0]}`;
    requests.push(line);
    const rule = rules.find(
      ({ only, times }) => times > 0 && line.startsWith(only),
    );
    if (rule) {
      rule.times -= 1;
    }
    return rule?.failure;
  }

  const proxy = http.createServer((request, response) => {
    const failure = failureFor(request);
    const server = chooseServer();
    if (!server || (failure && failure !== 'slow' && failure !== 'replyLost')) {
      request.resume();
      return answerWith((server && failure) ?? 'unreachable', response);
    }
    const { host, hostname, port } = server;
    const { method, url: path } = request;
    const headers = { ...request.headers, host };
    const onward = http.request(
      { hostname, port, method, path, headers },
      reply => {
        const pass = (): void => {
          response.writeHead(reply.statusCode ?? 502, reply.headers);
          pipeline(reply, response, () => undefined);
        };
        if (failure === 'replyLost') {
          reply.resume();
          response.destroy();
        } else if (failure === 'slow') {
          held.push(pass);
        } else {
          pass();
        }
      },
    );
    onward.on('error', () => response.destroy());
    pipeline(request, onward, () => undefined);
  });

  proxy.on('upgrade', (request, socket) => {
    const server = chooseServer();
    if (failureFor(request) || !server) {
      socket.destroy();
      return;
    }
    const { host, hostname, port } = server;
    const onward = net.connect(Number(port), hostname);
    const headers = Object.entries({ ...request.headers, host }).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    onward.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    tunnels.add(socket);
    pipeline(socket, onward, socket, () => tunnels.delete(socket));
  });

  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function heal(): void {
    rules = [];
    held.forEach(pass => pass());
    held = [];
  }

  const cutSockets = (): void => tunnels.forEach(socket => socket.destroy());

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    requests,
    fail(failure, { only = '', times = Infinity } = {}) {
      rules.push({ failure, only, times });
      if (failure === 'unreachable' && !only) {
        cutSockets();
      }
    },
    heal,
    heldCount: () => held.length,
    cutSockets,
    async close() {
      heal();
      cutSockets();
      proxy.close().closeAllConnections();
      await once(proxy, 'close');
    },
  };
}

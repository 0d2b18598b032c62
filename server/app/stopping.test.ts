import { once } from 'node:events';
import { connect } from 'node:net';
import { startTestServer } from '../testing/test-server';

/** Less than the grace after which a stop cuts every connection anyway. */
const BEFORE_CUT_OFF_MS = 12_000;

let server;

beforeAll(async () => {
  server = await startTestServer();
});

async function send(socket, text) {
  socket.write(text);
  return String((await once(socket, 'data'))[0]);
}

test(
  'a stop answers the request in flight, and then cuts its idle connection',
  async () => {
    const { hostname, port } = new URL(server.url);
    const [idle, busy] = [0, 1].map(() => connect(Number(port), hostname));
    const body = JSON.stringify({ email: 'nobody@example.com' });
    await send(idle, `GET /health HTTP/1.1\r\nHost: ${hostname}\r\n\r\n`);
    const head = [
      'POST /auth/request-code HTTP/1.1',
      `Host: ${hostname}`,
      'Content-Type: application/json',
      `Content-Length: ${body.length}`,
      'Expect: 100-continue',
    ];
    expect(await send(busy, `${head.join('\r\n')}\r\n\r\n`)).toMatch(
      /^HTTP\/1.1 100/,
    );

    const stopped = server.close();
    await once(idle, 'close');
    const cut = once(busy, 'close');
    expect(await send(busy, body)).toMatch(/^HTTP\/1.1 20/);
    await Promise.all([cut, stopped]);
  },
  BEFORE_CUT_OFF_MS,
);

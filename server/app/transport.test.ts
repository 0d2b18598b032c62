import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { get } from 'node:https';
import path from 'node:path';
import { generate } from 'selfsigned';
import WebSocket from 'ws';
import { authRoutes } from '../../core/contract/auth.contract';
import { createTestStorage } from '../testing/test-database';
import { startTestServer } from '../testing/test-server';

test('with a certificate, the API and the socket are encrypted and plain HTTP gets nothing', async () => {
  const pem = await generate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] },
    ],
  });
  const folder = await createTestStorage('sqlite');
  const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map(name =>
    path.join(folder.environment.DATA_DIR, name),
  );
  await writeFile(TLS_CERT, pem.cert);
  await writeFile(TLS_KEY, pem.private);
  const server = await startTestServer({ environment: { TLS_CERT, TLS_KEY } });
  try {
    const [response] = await once(
      get(`${server.url}/health`, { ca: pem.cert, agent: false }),
      'response',
    );
    expect(response.resume().statusCode).toBe(200);
    expect(response.headers['strict-transport-security']).toMatch(/max-age/);

    const { admin } = await server.newEmptyCompany();
    const socket = new WebSocket(
      `${server.url.replace('https', 'wss')}/ws?token=${admin.token}`,
      { ca: pem.cert },
    );
    await once(socket, 'open');
    socket.send('{"type":"ping"}');
    expect(String((await once(socket, 'message'))[0])).toBe('{"type":"pong"}');

    await expect(
      fetch(`${server.url.replace('https', 'http')}/health`),
    ).rejects.toThrow();
  } finally {
    await server.close();
    await folder.remove();
  }
});

test('behind a proxy, what arrived unencrypted is refused, and links ignore the headers', async () => {
  const server = await startTestServer({
    environment: {
      TRUST_PROXY: 'true',
      PUBLIC_URL: 'https://clean.example.com',
    },
  });
  try {
    const { admin } = await server.newEmptyCompany();
    const askVia = protocol =>
      fetch(server.url + authRoutes.requestCode.path, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'x-forwarded-proto': protocol,
          'x-forwarded-host': 'other.example',
        },
        body: JSON.stringify({ email: admin.email }),
      });
    expect([
      (await askVia('http')).status,
      (await askVia('https')).status,
    ]).toEqual([403, 202]);
    expect(await server.mailTo(admin.email)).toMatchObject([
      {
        body: expect.stringContaining('https://clean.example.com/app/sign-in#'),
      },
    ]);
  } finally {
    await server.close();
  }
});

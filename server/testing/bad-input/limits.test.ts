import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { ArraySchema, ObjectSchema, StringSchema } from 'yup';
import { allRoutes } from '../../../core/contract/all-routes';
import { limits } from '../../../core/contract/limits';
import { ApiUser } from '../../client/api-user';
import { PROBE_TIME } from '../probe';
import { allProbes } from '../probes';
import { jsmAsBuilt, spawnServer } from '../server-process';
import { startTestServer } from '../test-server';
import { openSocket } from '../test-socket';

const HEAP_CAP_MB = 96;
const RESIDENT_CAP_MB = 300;
const MB = 1024 * 1024;

// Records are prepared through one server, and what is too large goes to a capped one on the same data.
let server, capped, company, admin;
const onCapped = ({ token }) => new ApiUser(capped.url, token);
beforeAll(async () => {
  server = await startTestServer();
  server.clock.set(PROBE_TIME);
  capped = await spawnServer(server.environment, [
    `--max-old-space-size=${HEAP_CAP_MB}`,
    ...jsmAsBuilt,
  ]);
  company = await server.newCompany();
  admin = onCapped(company.admin);
});
afterEach(async () => {
  expect((await fetch(`${capped.url}/health`)).status).toBe(200);
  const status = `/proc/${capped.child.pid}/status`;
  if (existsSync(status)) {
    const [, peakKb] = /VmHWM:\s*(\d+)/.exec(readFileSync(status, 'utf8'));
    expect(peakKb / 1024).toBeLessThan(RESIDENT_CAP_MB);
  }
});
afterAll(async () => {
  await capped.stop('SIGKILL');
  await server.close();
});

/** Sends a body that never ends, so only a server that stops at its limit can answer. */
async function answerToEndless(path, type, start) {
  const { hostname, port } = new URL(capped.url);
  const socket = connect(Number(port), hostname);
  const chunk = text => `${text.length.toString(16)}\r\n${text}\r\n`;
  const filler = chunk('a'.repeat(MB / 16));
  async function* request() {
    yield `POST ${path} HTTP/1.1\r\nhost: ${hostname}\r\nauthorization: Bearer ${admin.token}\r\n`;
    yield `content-type: ${type}\r\ntransfer-encoding: chunked\r\n\r\n${chunk(start)}`;
    for (let sent = 0; sent < 64 * MB; sent += filler.length) {
      yield filler;
      await new Promise(setImmediate);
    }
    await once(socket, 'close');
  }
  pipeline(request, socket).catch(() => {});
  const [answer] = await once(socket, 'data');
  socket.destroy();
  return String(answer);
}

test('a JSON body over 256 kB', async () => {
  const body = { name: 'a'.repeat(limits.jsonBytes) };
  expect(await admin.attempt(allRoutes.createCustomer, { body })).toMatchObject(
    {
      status: 413,
      body: { code: 'body_too_large' },
    },
  );
  expect(
    await answerToEndless('/customers', 'application/json', '{"name":"'),
  ).toMatch(/^HTTP\/1.1 413/);
});

test('a frame over 256 kB', async () => {
  const socket = await openSocket(admin);
  socket.send({ type: 'ping', filler: 'a'.repeat(limits.jsonBytes) });
  expect(await socket.closed).toBe(1009);
});

test('a photo over 15 MB', async () => {
  const part =
    '--x\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
  expect(
    await answerToEndless('/photos', 'multipart/form-data; boundary=x', part),
  ).toMatch(/^HTTP\/1.1 413.*photo_too_heavy/s);
});

test.each([8_001, 100_000])('a photo %i pixels square', async side => {
  const create = { width: 8, height: 8, channels: 3, background: 'teal' };
  const file = await sharp({ create }).png().toBuffer();
  // The width and height in a PNG's header, and the header's checksum.
  file.writeUInt32BE(side, 16);
  file.writeUInt32BE(side, 20);
  file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);
  expect(await admin.attempt(allRoutes.uploadPhoto, { file })).toMatchObject({
    status: 422,
    body: { code: 'photo_too_many_pixels' },
  });
});

/** Each way to make one text or list of a good body too long, as `[field, body]`. */
function* overfilled(schema, good, path = '') {
  if (schema instanceof StringSchema) {
    const most = path.endsWith('.sop') ? limits.sopLength : limits.noteLength;
    yield [path, 'a'.repeat(most + 1)];
  } else if (schema instanceof ArraySchema) {
    const [item] = good ?? [];
    yield [path, Array(limits.listItems + 1).fill(item ?? null)];
    for (const [field, value] of overfilled(
      schema.innerType,
      item,
      `${path}[0]`,
    )) {
      yield [field, [value]];
    }
  } else if (schema instanceof ObjectSchema) {
    for (const [name, inner] of Object.entries(schema.fields)) {
      for (const [field, value] of overfilled(
        inner,
        good?.[name],
        `${path}.${name}`,
      )) {
        yield [field, { ...good, [name]: value }];
      }
    }
  }
}

test('every text over 4,000 characters, an SOP over 50,000, and every list over 500', async () => {
  const letIn = [];
  const writes = allProbes.filter(({ route }) => route.body && !route.upload);
  for (const { route, prepare } of writes) {
    server.clock.set(PROBE_TIME);
    const own = await server.newCompany();
    const { as = own.admin, ...good } = await prepare(own, server);
    for (const [field, body] of overfilled(route.body, good.body)) {
      const answer = await onCapped(as).attempt(route, { ...good, body });
      if (answer.status !== 422 || !answer.body.details?.field) {
        letIn.push(
          `${route.path} ${field} ${answer.status} ${answer.body.code}`,
        );
      }
    }
  }
  expect(letIn).toEqual([]);
}, 240_000);

const exports = Object.values(allRoutes).filter(
  ({ path, query, reply }) =>
    query?.fields.from && (reply.fileType || path === '/timesheets'),
);

test.each(exports)('a range over 366 days for $path', async route => {
  for (const to of ['2028-01-02', '2999-12-31']) {
    const query = { from: '2027-01-01', to };
    expect(await admin.attempt(route, { query })).toMatchObject({
      status: 422,
      body: { code: 'range_too_long' },
    });
  }
});

test('over 6,000 requests a minute', async () => {
  const socket = await openSocket(onCapped(company.staff));
  // Frames count as requests, and are quicker to make.
  const sendFrames = async count => {
    for (let sent = 0; sent < count; sent += 1) {
      socket.send({ type: 'typing' });
    }
    await socket.settle();
  };
  await sendFrames(limits.requestsPerMinute - 10);
  const ask = () => onCapped(company.staff).attempt(allRoutes.getMe);
  expect((await ask()).status).toBe(200);
  await sendFrames(10);
  const { status, headers } = await ask();
  expect([status, headers.get('retry-after')]).toEqual([
    429,
    expect.stringMatching(/^\d+$/),
  ]);
  expect((await admin.attempt(allRoutes.getMe)).status).toBe(200);
});

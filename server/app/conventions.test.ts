import { allRoutes } from '../../core/contract/all-routes';
import { peopleRoutes } from '../../core/contract/people.contract';
import { startTestServer } from '../testing/test-server';
import { openSocket } from '../testing/test-socket';

let server, co;
beforeAll(async () => {
  server = await startTestServer();
  co = await server.newCompany();
});
afterAll(() => server.close());

async function send(method, path, body?, type = 'application/json') {
  const headers = {
    authorization: `Bearer ${co.admin.token}`,
    ...(body !== undefined && { 'content-type': type }),
  };
  const response = await fetch(server.url + path, { method, headers, body });
  return [response.status, (await response.json()).code];
}
const createCustomer = (body, person = co.admin) =>
  person.attempt(peopleRoutes.createCustomer, { body });

test('a create with its own id happens once', async () => {
  const body = { id: crypto.randomUUID(), name: 'Globex' };
  const answers = await Promise.all([
    createCustomer(body),
    createCustomer(body),
    createCustomer({ name: ' Globex', id: body.id }),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect(answers[1].body).toEqual(answers[0].body);
  expect((await createCustomer({ ...body, name: 'Initech' })).status).toBe(409);
  expect((await createCustomer(body, co.manager)).status).toBe(409);
  expect((await createCustomer({ ...body, id: co.customer.id })).status).toBe(
    409,
  );
});

test('a refused create does not spend its id', async () => {
  const body = {
    id: crypto.randomUUID(),
    name: 'Ana',
    role: 'staff',
    email: co.staff.email,
  };
  expect(
    (await co.admin.attempt(peopleRoutes.inviteUser, { body })).status,
  ).toBe(422);
  expect(
    (
      await co.admin.attempt(peopleRoutes.inviteUser, {
        body: { ...body, email: 'ana@example.com' },
      })
    ).status,
  ).toBe(201);
});

test.each([
  [
    'broken JSON',
    ['POST', '/customers', '{"name":'],
    422,
    'unreadable_request',
  ],
  [
    'a form post',
    ['POST', '/customers', 'name=A', 'application/x-www-form-urlencoded'],
    422,
    'unreadable_request',
  ],
  ['no body', ['POST', '/customers', ''], 422, 'required'],
  ['a list for an object', ['POST', '/customers', '[]'], 422, 'wrong_type'],
  [
    'a number for text',
    ['POST', '/customers', '{"name":7}'],
    422,
    'wrong_type',
  ],
  [
    'a NUL',
    ['POST', '/customers', '{"name":"a\\u0000"}'],
    422,
    'forbidden_character',
  ],
  [
    'a constructor key',
    ['POST', '/customers', '{"name":"A","constructor":1}'],
    422,
    'unknown_field',
  ],
  [
    'endless nesting',
    ['POST', '/customers', `{"name":${'['.repeat(9e4)}${']'.repeat(9e4)}}`],
    422,
    'wrong_type',
  ],
  [
    'a body over 256 kB',
    ['POST', '/customers', JSON.stringify({ name: 'a'.repeat(262_144) })],
    413,
    'body_too_large',
  ],
  ['JSON for an upload', ['POST', '/photos', '{}'], 422, 'unreadable_request'],
  [
    'an upload cut short',
    [
      'POST',
      '/photos',
      '--x\r\nContent-Dis',
      'multipart/form-data; boundary=x',
    ],
    422,
    expect.any(String),
  ],
  ['a page of 201', ['GET', '/users?limit=201'], 422, 'bad_page_size'],
  ['a made-up cursor', ['GET', '/users?cursor=WzEsMl0'], 422, 'bad_cursor'],
  [
    'a filter given twice',
    ['GET', '/users?role=staff&role=client'],
    422,
    expect.any(String),
  ],
  ['a blank filter', ['GET', '/users?role='], 200, undefined],
  [
    'the 30th of February',
    ['GET', '/shifts?from=2027-02-30'],
    422,
    'not_a_date',
  ],
  ['a NUL in an id', ['GET', '/users/%00'], 404, 'not_found'],
  ['a very long id', ['GET', `/users/${'a'.repeat(500)}`], 404, 'not_found'],
  ['a broken escape', ['GET', '/users/%E0%A4'], 422, 'unreadable_request'],
  ['an unknown route', ['GET', '/payroll'], 404, 'not_found'],
  [
    'an action sent with an empty JSON body',
    ['POST', '/auth/socket-token', ''],
    200,
    undefined,
  ],
])('%s', async (_name, request: [string, string], status, code) => {
  expect(await send(...request)).toEqual([status, code]);
});

test('a bad frame gets an error and an oversized one ends only its own socket', async () => {
  const [socket, bystander] = [
    await openSocket(co.staff),
    await openSocket(co.staff),
  ];
  for (const text of ['{', 'null', '[1]', '{"type":"dance"}']) {
    socket.raw.send(text);
    expect((await socket.next('error')).code).toBe('unreadable_request');
  }
  socket.raw.send('a'.repeat(256 * 1024 + 1));
  expect(await socket.closed).toBe(1009);
  await bystander.settle();
});

test('the OpenAPI document and the health check need no token', async () => {
  expect(await (await fetch(`${server.url}/health`)).json()).toEqual({
    status: 'ok',
  });
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const operations = Object.values(paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(allRoutes).sort(),
  );
  expect(
    paths['/sites'].post.requestBody.content['application/json'].schema,
  ).toMatchObject({
    required: expect.arrayContaining(['customerId', 'lat']),
    properties: { radiusM: { minimum: 50, maximum: 500 } },
  });
});

test('one address gets 600 sign-in requests a minute, and accounts are not held to that', async () => {
  const guess = () =>
    server.anonymous.attempt(allRoutes.verifySignIn, { body: {} });
  await Promise.all(
    Array.from({ length: 20 }, async () => {
      for (let round = 0; round < 30; round += 1) {
        await guess();
      }
    }),
  );
  const { status, headers } = await guess();
  expect(status).toBe(429);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await send('GET', '/me')).toEqual([200, undefined]);
});

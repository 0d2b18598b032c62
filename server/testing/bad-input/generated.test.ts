import { inspect } from 'node:util';
import fc from 'fast-check';
import { allRoutes } from '../../../core/contract/all-routes';
import { urlOf } from '../../../core/contract/route';
import { features } from '../../app/features';
import { startThread } from '../../client/chat';
import { probe, PROBE_TIME } from '../probe';
import { allProbes } from '../probes';
import { recordsOfCompany } from '../every-record';
import { startTestServer } from '../test-server';
import { openSocket } from '../test-socket';
import { mutated, mutatedCalls } from './mutations';
import { brokenQueries, brokenTexts, oddContentTypes } from './odd-values';

const seed = Number(process.env.FAULT_SEED ?? 1);
const callsEach = Number(process.env.FAULT_CALLS ?? 10);
jest.setTimeout(60_000 + callsEach * 1_000);

const routes = Object.values(allRoutes);
const nameOf = route => `${route.method} ${route.path}`;
const lists = routes.filter(
  ({ method, path }) => method === 'GET' && !path.includes(':'),
);
const probes = [
  ...routes
    .filter(({ access }) => access === 'public')
    .map(each => probe(each)),
  ...allProbes,
];
const brief = value =>
  inspect(value, {
    depth: 4,
    maxStringLength: 50,
    maxArrayLength: 4,
    breakLength: Infinity,
  });

// Every 500 is logged as an error, and so is a fault in due work or in a socket.
let server, logged, faults;
beforeAll(async () => {
  const logTo = { write: line => logged.push(JSON.parse(line)) };
  server = await startTestServer({ logTo });
});
beforeEach(() => {
  [logged, faults] = [[], []];
  server.clock.set(PROBE_TIME);
});
afterEach(() => expect([...faults, ...logged]).toEqual([]));
afterAll(() => server.close());

function expectNoFault(what, sent, { status }) {
  if (status >= 500) {
    faults.push(`${what} ${brief(sent)}: ${logged.pop()?.err.stack}`);
  }
}

async function idsOf(company) {
  const records = await recordsOfCompany(server.platform.db, company.id);
  return records.flatMap(({ id }) => id ?? []);
}

test.each(probes.map((each, at) => [nameOf(each.route), each, seed + at]))(
  'no generated call to %s is a server fault',
  async (name, { route, prepare }, ownSeed) => {
    const company = await server.newCompany();
    const { as = company.admin, ...good } = await prepare(company, server);
    const ids = await idsOf(company);
    const sample = (arbitrary, numRuns) =>
      fc.sample(arbitrary, { seed: ownSeed, numRuns, unbiased: true });
    const callers = fc.constantFrom(
      as,
      as,
      as,
      as,
      company.staff,
      company.client,
    );

    const calls = fc.tuple(callers, mutatedCalls(route, good, ids));
    for (const [caller, call] of sample(calls, callsEach)) {
      expectNoFault(name, call, await caller.attempt(route, call));
    }

    const garbled = fc.record({
      text: fc.constantFrom(...brokenTexts),
      type: fc.constantFrom(...oddContentTypes),
      query: fc.constantFrom('', '', '', ...brokenQueries),
    });
    for (const sent of sample(garbled, Math.ceil(callsEach / 5))) {
      const path = urlOf(route, { params: good.params });
      const reply = await fetch(`${server.url}${path}?${sent.query}`, {
        method: route.method,
        body: route.method === 'GET' ? undefined : sent.text,
        headers: {
          authorization: `Bearer ${as.token}`,
          'content-type': sent.type,
        },
      });
      await reply.arrayBuffer();
      expectNoFault(name, sent, reply);
    }

    // What was let in must also be fit to read back.
    const reads = route.method === 'GET' ? 0 : Math.ceil(callsEach / 5);
    const week = { from: '2027-02-01', to: '2027-02-14' };
    const someLists = fc.shuffledSubarray(lists, { minLength: lists.length });
    for (const list of sample(someLists, 1)[0].slice(0, reads)) {
      const query = list.query?.fields.from ? week : {};
      const answer = await company.admin.attempt(list, { query });
      expectNoFault(`${nameOf(list)} after`, name, answer);
    }
  },
);

test.each(features.flatMap(({ frames = [] }) => frames))(
  'no generated $type frame is a server fault, or ends the socket',
  async ({ type, schema }) => {
    const company = await server.newCompany();
    const { id: threadId } = await startThread(company.admin, company.staff);
    const known = { id: threadId, threadId, text: 'On it' };
    const good = Object.fromEntries(
      Object.entries(known).filter(([field]) => field in schema.fields),
    );
    const frames = fc.sample(mutated(schema, good, await idsOf(company)), {
      seed,
      numRuns: 10 * callsEach,
    });
    const socket = await openSocket(company.admin);
    frames.forEach(frame => socket.send({ ...frame, type }));
    brokenTexts.forEach(text => socket.raw.send(text));
    socket.raw.send(Buffer.from([0xff, 0xfe, 0]));
    await socket.settle();
    const codes = socket.frames.map(({ code }) => code);
    expect(codes).toContain('unreadable_request');
    expect(codes).not.toContain('server_fault');
  },
);

test('due work copes with all that was let in', () => server.runDueWork());

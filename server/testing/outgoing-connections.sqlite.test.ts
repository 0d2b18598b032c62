import { createHook } from 'node:async_hooks';
import { authRoutes } from '../../core/contract/auth.contract';
import { DAY_MS } from '../../core/rules/durations';
import { PROBE_TIME } from './probe';
import { allProbes } from './probes';
import { startTestServer } from './test-server';
import { startTestSmtp } from './test-smtp';

/** Node's requests for every way out of a process, whichever library takes it. */
const WAYS_OUT =
  /^(TCPCONNECT|PIPECONNECT|GETADDRINFOREQ|GETNAMEINFOREQ|QUERY|UDPSEND|PROCESS)WRAP$/;

function watchWaysOut() {
  const requests = [];
  const hook = createHook({
    init: (_id, kind, _trigger, request) =>
      WAYS_OUT.test(kind) && requests.push({ kind, request }),
  }).enable();
  return () => {
    hook.disable();
    return new Set(
      requests.map(({ kind, request: { address, port, hostname } }) =>
        kind === 'TCPCONNECTWRAP'
          ? `${address}:${port}`
          : `${kind} ${hostname ?? address}`,
      ),
    );
  };
}

test('from start to stop, through every route and job, the server contacts only its SMTP host', async () => {
  const smtp = await startTestSmtp();
  const stopWatching = watchWaysOut();
  const server = await startTestServer({
    environment: smtp.environment,
  });
  let contacted;
  try {
    for (const { route, prepare } of allProbes) {
      server.clock.set(PROBE_TIME);
      const company = await server.newCompany();
      const { as = company.admin, ...call } = await prepare(company, server);
      await as.call(route, call);
    }
    server.clock.advance(DAY_MS);
    await server.runDueWork();
    const { email } = (await server.newCompany()).staff;
    await server.anonymous.call(authRoutes.requestCode, { body: { email } });
    await smtp.next(email, /code/i);
  } finally {
    await server.close();
    contacted = stopWatching();
    await smtp.close();
  }

  // The first is this test calling the server.
  expect(contacted).toEqual(
    new Set([
      new URL(server.url).host,
      new URL(smtp.environment.SMTP_URL).host,
    ]),
  );
}, 180_000);

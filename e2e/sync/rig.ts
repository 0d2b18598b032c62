import type { SessionState } from '../../src/services/session/session-state';
import type { TestCompany } from '../../server/testing/test-company';
import {
  startTestServer,
  type TestServer,
} from '../../server/testing/test-server';
import {
  startFailureSwitch,
  type FailureSwitch,
} from '../support/failure-switch';
import {
  launchPhone,
  until,
  type SimulatedPhone,
} from '../support/simulated-phone';

export interface Rig {
  server: TestServer;
  company: TestCompany;
  wire: FailureSwitch;
  /** Signed in as the company's cleaner, with its socket open. */
  phone: SimulatedPhone;
  signInAs(person: { id: string }): Promise<void>;
  untilStatus(status: SessionState['status']): Promise<void>;
  goOffline(): Promise<void>;
}

/** Gives each test a new company, and a phone that reaches it through a failure switch. */
export function setUpRig(): Rig {
  const rig = {
    async signInAs({ id }) {
      await rig.phone.session.signInWithToken(
        (await rig.server.signIn(id)).token,
      );
    },
    untilStatus: status =>
      until(() => rig.phone.session.getState().status === status),
    async goOffline() {
      rig.wire.fail('unreachable');
      await until(async () => {
        await rig.phone.network.check();
        return rig.phone.network.isOffline();
      });
    },
  } as Rig;

  beforeAll(async () => {
    rig.server = await startTestServer();
  });
  beforeEach(async () => {
    rig.company = await rig.server.newCompany();
    rig.wire = await startFailureSwitch(rig.server.url);
    rig.phone = await launchPhone(rig.wire.url);
    await rig.signInAs(rig.company.staff);
    await until(rig.phone.realtime.isOpen);
    await rig.phone.session.refresh();
  });
  afterEach(async () => {
    rig.phone.kill();
    await rig.wire.close();
    expect(rig.phone.faults).toEqual([]);
  });
  afterAll(() => rig.server.close());
  return rig;
}

import type { Company } from '../../../../core/contract/company.contract';
import type { Me } from '../../../../core/contract/people.contract';
import { dataLayer } from '../data-layer';
import { device } from '../device';
import {
  createScriptedServer,
  SCRIPTED_SERVER_URL,
  type ScriptedServer,
} from './scripted-server';

let accounts = 0;

afterEach(() => dataLayer.stop());

/** For component tests: signs the app's own data layer in, with an empty cache and outbox. */
export async function signInToScriptedServer({
  me = {},
  company = {},
}: {
  me?: Partial<Me>;
  company?: Partial<Company>;
} = {}): Promise<ScriptedServer> {
  const server = createScriptedServer();
  Object.assign(server.me, me);
  Object.assign(server.company, company);
  device.exchange = server.exchange;
  await dataLayer.session.signOut();
  await device
    .openStore('outbox')
    .removeMany(await device.openStore('outbox').getAllKeys());
  await dataLayer.start(SCRIPTED_SERVER_URL);
  await dataLayer.session.signInWithToken(me.id ?? `person-${++accounts}`);
  return server;
}

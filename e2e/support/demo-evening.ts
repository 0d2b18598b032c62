import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Browser } from '@playwright/test';
import { peopleRoutes } from '../../core/contract/people.contract';
import type { Role } from '../../core/contract/route';
import { startServer, type RunningServer } from '../../server/app/start-server';
import { signInAs, type Person } from '../../server/client/signed-in-user';
import type { DemoCast } from '../../server/demo/demo-cast';
import { seedDemo } from '../../server/demo/seed-demo';
import { createMovableClock } from '../../server/services/clock';
import { readSettings } from '../../server/services/settings';
import { openDevice, type Device, type DeviceOptions } from './browser-device';
import { signInOn } from './sign-in';

const THURSDAY_AT_SIX = Date.parse('2026-10-15T18:00:00-05:00');
const WEB_ROOT = path.resolve(__dirname, '../../dist/web');

export interface DemoEvening {
  server: RunningServer;
  people: Record<Role, Person>;
  sites: DemoCast['sites'];
  openAs(role: Role, options?: DeviceOptions): Promise<Device>;
  close(): Promise<void>;
}

/** The demo's company without the demo bar, at the same hour whenever it is opened. */
export async function openDemoEvening(browser: Browser): Promise<DemoEvening> {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'jsm-evening-'));
  const settings = {
    ...readSettings({ PORT: '0', LOG_LEVEL: 'error' }, WEB_ROOT),
    dataDir,
  };
  const cast = await seedDemo(settings, THURSDAY_AT_SIX);
  const clock = createMovableClock();
  clock.set(THURSDAY_AT_SIX);
  const server = await startServer(settings, {
    clock,
    withoutDueWork: true,
    mailTransport: { send: async () => {}, close: () => {} },
  });
  const people = {
    manager: await signInAs(server, cast.admin.id),
    staff: await signInAs(server, cast.cleaners.maria.id),
    client: await signInAs(server, cast.clients.meridian.id),
  };

  return {
    server,
    people,
    sites: cast.sites,
    async openAs(role, { language = 'en', ...options } = {}) {
      await people[role].call(peopleRoutes.editMe, { body: { language } });
      const device = await openDevice(browser, server.url, {
        language,
        ...options,
      });
      await device.clock.setSystemTime(clock.now());
      await signInOn(device, server, people[role]);
      return device;
    },
    async close() {
      await server.close();
      await rm(dataDir, { recursive: true });
    },
  };
}

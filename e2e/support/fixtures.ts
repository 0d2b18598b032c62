import { test as base, expect } from '@playwright/test';
import { peopleRoutes } from '../../core/contract/people.contract';
import type { Person } from '../../server/client/signed-in-user';
import type { TestCompany } from '../../server/testing/test-company';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../server/testing/test-server';
import { openDevice, type Device, type DeviceOptions } from './browser-device';
import { signInOn } from './sign-in';

interface OpenOptions extends DeviceOptions {
  /** Under the app: `schedule`, `messages/<id>`. */
  path?: string;
}

interface Fixtures {
  serverOptions: TestServerOptions;
  /** Each test has its own, so it may move the clock or restart it. */
  server: TestServer;
  company: TestCompany;
  /** A browser in which nobody is signed in, at a blank page. */
  newDevice(options?: DeviceOptions): Promise<Device>;
  openAs(person: Person, options?: OpenOptions): Promise<Device>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer(serverOptions);
    await provide(server);
    await server.close();
  },

  async company({ server }, provide) {
    await provide(await server.newCompany());
  },

  async newDevice({ browser, server }, provide) {
    const devices: Device[] = [];
    await provide(async options => {
      const device = await openDevice(browser, server.url, options);
      devices.push(device);
      return device;
    });
    const faults = devices.flatMap(device => device.faults);
    await Promise.all(devices.map(device => device.context().close()));
    expect(faults, 'console errors and requests to other hosts').toEqual([]);
  },

  async openAs({ newDevice, server }, provide) {
    await provide(async (person, { path, ...options } = {}) => {
      if (options.language) {
        await person.call(peopleRoutes.editMe, {
          body: { language: options.language },
        });
      }
      const device = await newDevice(options);
      await signInOn(device, server, person);
      if (path) {
        await device.goto(`/app/${path}`);
      }
      return device;
    });
  },
});

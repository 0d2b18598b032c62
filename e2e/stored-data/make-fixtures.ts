// Writes this release's database, backup and outbox, from the demo's company.
import fs from 'node:fs';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { checklistsRoutes } from '../../core/contract/checklists.contract';
import { toIso } from '../../core/rules/durations';
import { runScript } from '../../scripts/lib/commands';
import { startThread } from '../../server/client/chat';
import { seedDemo } from '../../server/demo/seed-demo';
import { backUp } from '../../server/services/backup/back-up';
import { sqliteFileOf } from '../../server/services/database/open-database';
import { addChecklist } from '../../server/testing/test-checklists';
import { plainJpeg } from '../../server/testing/test-photo';
import {
  startTestServer,
  type TestServer,
} from '../../server/testing/test-server';
import { equipPhone } from '../faults/work-phone';
import { startFailureSwitch } from '../support/failure-switch';
import { launchPhone } from '../support/simulated-phone';
import { hoursOf, rowCountsOf, type Facts } from './facts';
import { saveDisk, storedSetOf } from './stored-set';

const NOW = Date.parse('2027-01-06T21:00:00-06:00');
const WORKED_MS = 3_600_000;

/** A cleaner of a second company works a shift with no signal. */
async function workOffline(
  server: TestServer,
): Promise<Pick<Facts, 'serverUrl' | 'queued'> & { disk: string }> {
  const company = await server.newCompany();
  const { staff, site } = company;
  const { lobby } = await addChecklist(company);
  const start = NOW - WORKED_MS;
  const { id: shiftId } = await company.addShift(start, NOW);
  const thread = await startThread(staff, company.manager);
  const { versionId } = await staff.call(checklistsRoutes.getChecklist, {
    params: { id: shiftId },
  });

  const wire = await startFailureSwitch(server.url);
  const phone = equipPhone(await launchPhone(wire.url));
  await phone.session.signInWithToken(staff.token);
  await wire.close();

  const clockIn = await phone.punch('in', site, { deviceTime: toIso(start) });
  const tick = await phone.tick({
    shiftId,
    versionId,
    itemId: 'mop',
    scannedCode: lobby.qrCode,
    doneAt: toIso(start + WORKED_MS / 2),
  });
  const photo = await phone.takePhoto(await plainJpeg());
  const message = await phone.sendMessage(thread.id, {
    text: 'Lobby is done',
    photo,
  });
  const clockOut = await phone.punch('out', site, { deviceTime: toIso(NOW) });
  phone.kill();
  return {
    serverUrl: wire.url,
    disk: await saveDisk(phone.disk),
    queued: {
      punches: [clockIn.id, clockOut.id],
      checklistRuns: [tick],
      messages: [message],
      photos: [photo.id],
    },
  };
}

runScript(async () => {
  const set = storedSetOf(require('../../package.json').version);
  const server = await startTestServer({ engine: 'sqlite' });
  try {
    const { platform } = server;
    server.clock.set(NOW);
    const demo = await seedDemo(platform.settings, NOW);
    const admin = await server.signIn(demo.admin.id);
    const { disk, ...phone } = await workOffline(server);
    await server.mailTo('');
    const facts: Facts = {
      now: NOW,
      adminToken: admin.token,
      hours: await hoursOf(admin, NOW),
      rowCounts: await rowCountsOf(platform.db),
      ...phone,
    };

    fs.mkdirSync(set.folder, { recursive: true });
    await backUp(platform, set.backup, () => {});
    const copy = `${sqliteFileOf(platform.settings)}.copy`;
    await sql`vacuum into ${copy}`.execute(platform.db);
    fs.writeFileSync(set.database, gzipSync(fs.readFileSync(copy)));
    fs.writeFileSync(set.phone, gzipSync(disk));
    fs.writeFileSync(set.facts, `${JSON.stringify(facts, null, 2)}\n`);
    console.log(`Wrote ${set.folder}`);
  } finally {
    await server.close();
  }
});

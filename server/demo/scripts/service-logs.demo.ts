import { areasRoutes } from '../../../core/contract/areas.contract';
import { messagesRoutes } from '../../../core/contract/messages.contract';
import { serviceLogsRoutes as routes } from '../../../core/contract/service-logs.contract';
import type { Site } from '../../../core/contract/sites.contract';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../core/rules/durations';
import { say } from '../../client/chat';
import { demoPhoto, type DemoScene } from '../demo-photos';
import type { DemoScript, DemoStage } from '../demo-stage';

type Extra = [
  site: keyof DemoStage['sites'],
  shiftsAgo: number,
  type: string,
  note: string,
  scenes: DemoScene[],
];

const EXTRAS: Extra[] = [
  [
    'tower',
    1,
    'Floor care',
    'Scrubbed and buffed the hallway behind the elevators, and cleaned the entrance glass.',
    ['hallway', 'doors'],
  ],
  [
    'riverside',
    1,
    'Carpet cleaning',
    'Took the salt marks out of the carpet by the elevators.',
    ['carpet'],
  ],
  [
    'tower',
    6,
    'Spill clean-up',
    'Someone had dropped a soda by the elevators. It left no mark.',
    ['carpet'],
  ],
  [
    'clinic',
    1,
    'Disinfection',
    'Did every touch point in the hallway and restrooms.',
    ['hallway', 'sinks'],
  ],
];

async function lobbyOf(
  { admin }: DemoStage,
  site: Site,
): Promise<string | undefined> {
  const { items } = await admin.call(areasRoutes.listAreas, {
    query: { siteId: site.id },
  });
  return items.find(({ name }) => name === 'Lobby')?.id;
}

function logExtra(
  stage: DemoStage,
  [key, shiftsAgo, type, note, scenes]: Extra,
): void {
  const site = stage.sites[key];
  const shift = stage.shifts
    .filter(
      ({ siteId, end }) => siteId === site.id && Date.parse(end) < stage.now,
    )
    .at(-shiftsAgo);
  const cleaner = Object.values(stage.cleaners).find(
    ({ id }) => id === shift?.userId,
  );
  if (!shift || !cleaner) {
    return;
  }
  stage.at(Date.parse(shift.start) + HOUR_MS + 12 * MINUTE_MS, async () => {
    const photoUrls = [];
    for (const scene of scenes) {
      photoUrls.push((await cleaner.uploadPhoto(await demoPhoto(scene))).url);
    }
    const areaId = await lobbyOf(stage, site);
    await cleaner.call(routes.createServiceLog, {
      body: { siteId: site.id, areaId, type, note, photoUrls },
    });
  });
}

/** The newest are left for whoever tries the demo. */
async function releaseHeldLogs({
  supervisor,
  runDueJob,
  now,
}: DemoStage): Promise<void> {
  await runDueJob('end-visits');
  const { items } = await supervisor.call(routes.listServiceLogs, {
    query: { status: 'held' },
  });
  const older = items.filter(
    ({ performedAt }) => Date.parse(performedAt) < now - 4 * DAY_MS,
  );
  for (const { id, visit } of older) {
    const text = visit?.unfinished.some(({ reason }) => reason)
      ? 'One room was locked when we came. We have asked the front desk for a key, and will do it on our next visit.'
      : 'We are sorry that we did not get to everything. It comes first on our next visit.';
    await supervisor.call(routes.releaseServiceLog, {
      params: { id },
      body: { text },
    });
  }
}

/** The crew's next shift answers it, as it ticks whatever is on its list. */
function complain(stage: DemoStage): void {
  const { admin, clients, sites } = stage;
  stage.at(stage.localTime(-6, '09:10'), async () => {
    const thread = await clients.meridian.call(messagesRoutes.startThread, {
      body: { toCompany: true },
    });
    const message = await say(
      clients.meridian,
      thread,
      'The front doors at the tower are covered in fingerprints this morning.',
    );
    stage.at(stage.localTime(-6, '09:25'), async () =>
      admin.call(routes.createComplaint, {
        body: {
          messageId: message.id,
          siteId: sites.tower.id,
          areaId: await lobbyOf(stage, sites.tower),
          text: 'Polish the front doors, inside and out',
        },
      }),
    );
  });
}

export const serviceLogsDemo: DemoScript = async stage => {
  EXTRAS.forEach(extra => logExtra(stage, extra));
  complain(stage);
  for (let day = -14; day < 0; day += 1) {
    stage.at(stage.localTime(day, '08:40'), () => releaseHeldLogs(stage));
  }
  stage.at(stage.now, () => stage.runDueJob('end-visits'));
};

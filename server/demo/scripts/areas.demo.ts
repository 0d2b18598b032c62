import { areasRoutes } from '../../../core/contract/areas.contract';
import { checklistsRoutes } from '../../../core/contract/checklists.contract';
import {
  readySets,
  type ReadySetName,
} from '../../../core/rules/checklists/ready-sets';
import type { DemoScript, DemoStage } from '../demo-stage';

type Room = [name: string, set: ReadySetName, itemCount: number, sqft: number];

const rooms: Record<keyof DemoStage['sites'], Room[]> = {
  tower: [
    ['Lobby', 'lobby', 3, 2400],
    ['Floor 2 offices', 'office', 3, 9000],
    ['Floor 2 restrooms', 'restroom', 4, 600],
    ['Kitchen', 'kitchen', 3, 450],
  ],
  riverside: [
    ['Lobby', 'lobby', 2, 3100],
    ['Restrooms', 'restroom', 3, 700],
  ],
  clinic: [
    ['Waiting room', 'lobby', 2, 900],
    ['Restrooms', 'restroom', 2, 300],
  ],
  dental: [['Reception', 'lobby', 3, 500]],
  lawOffice: [
    ['Offices', 'office', 2, 5200],
    ['Kitchen', 'kitchen', 2, 300],
  ],
};

/** Each site's areas, and a default template over them. */
export const areasDemo: DemoScript = async ({ admin, sites }) => {
  for (const [key, site] of Object.entries(sites)) {
    const items = [];
    for (const [name, set, itemCount, sqft] of rooms[
      key as keyof typeof sites
    ]) {
      const area = await admin.call(areasRoutes.createArea, {
        body: { siteId: site.id, name, sqft },
      });
      const isRestroom = set === 'restroom';
      items.push(
        ...readySets[set].slice(0, itemCount).map((item, at) => ({
          ...item,
          areaId: area.id,
          qrRequired: isRestroom || set === 'lobby',
          photoRequired: isRestroom && at === 1 && site === sites.tower,
          instructions:
            isRestroom && at === 0
              ? 'Red cloths only. Leave the disinfectant wet for 3 minutes.'
              : null,
        })),
      );
    }
    await admin.call(checklistsRoutes.createTemplate, {
      body: { siteId: site.id, name: 'Nightly clean', isDefault: true, items },
    });
  }
};

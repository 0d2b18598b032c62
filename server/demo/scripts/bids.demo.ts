import {
  bidsRoutes,
  type BidStatus,
} from '../../../core/contract/bids.contract';
import type { DemoScript } from '../demo-stage';

type Lead = [
  name: string,
  address: string,
  officeSqft: number,
  status: BidStatus,
];

const leads: Lead[] = [
  ['Fulton Design Studio', '820 W Fulton Market, Chicago', 6_200, 'draft'],
  ['Halsted Family Clinic', '1140 S Halsted St, Chicago', 4_800, 'sent'],
  ['Printers Row Law', '610 S Dearborn St, Chicago', 9_500, 'won'],
];

export const bidsDemo: DemoScript = async ({ admin, at, localTime }) => {
  leads.forEach(([name, address, officeSqft, status], order) =>
    at(localTime(-2 - 3 * order, '10:30'), async () => {
      const prospect = await admin.call(bidsRoutes.createProspect, {
        body: { name, address },
      });
      const walkthrough = await admin.call(bidsRoutes.createWalkthrough, {
        body: {
          prospectId: prospect.id,
          notes: 'Access after 6 pm. They supply paper goods.',
          areas: [
            {
              name: 'Offices',
              type: 'office',
              sqft: officeSqft,
              freqPerWeek: 3,
            },
            { name: 'Restrooms', type: 'restroom', sqft: 480, freqPerWeek: 5 },
            { name: 'Reception', type: 'lobby', sqft: 650, freqPerWeek: 5 },
          ],
        },
      });
      const { id } = await admin.call(bidsRoutes.createBid, {
        body: { walkthroughId: walkthrough.id, ratePerSqft: '0.0125' },
      });
      await admin.call(bidsRoutes.editBid, {
        params: { id },
        body: { status },
      });
    }),
  );
};

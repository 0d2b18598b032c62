import { bidTitle } from '../../i18n/texts/bid-titles.texts';
import type { FeatureDescription } from '../../services/navigation';

declare global {
  interface AppScreens {
    Bids: undefined;
    Prospect: { prospectId: string };
    EditProspect: { prospectId: string };
    NewWalkthrough: { prospectId?: string } | undefined;
    EditWalkthrough: { walkthroughId: string };
    QuickBid: { walkthroughId: string };
    EditBid: { bidId: string };
  }
}

export const bidsFeature: FeatureDescription = {
  screens: [
    {
      name: 'Bids',
      path: 'bids',
      access: 'manager',
      title: () => bidTitle('bids'),
      load: async () =>
        (await import('./screens/ProspectsScreen')).ProspectsScreen,
      menu: {
        icon: 'file-sign',
        section: 'work',
        hint: () => bidTitle('bidsHint'),
      },
    },
    {
      name: 'Prospect',
      path: 'prospects/:prospectId',
      access: 'manager',
      title: () => bidTitle('prospect'),
      load: async () =>
        (await import('./screens/ProspectScreen')).ProspectScreen,
    },
    {
      name: 'EditProspect',
      path: 'prospects/:prospectId/edit',
      access: 'manager',
      title: () => bidTitle('editProspect'),
      load: async () =>
        (await import('./screens/EditProspectScreen')).EditProspectScreen,
    },
    {
      name: 'NewWalkthrough',
      path: 'walkthroughs/new',
      access: 'manager',
      title: () => bidTitle('newWalkthrough'),
      load: async () =>
        (await import('./screens/WalkthroughScreens')).NewWalkthroughScreen,
    },
    {
      name: 'EditWalkthrough',
      path: 'walkthroughs/:walkthroughId/edit',
      access: 'manager',
      title: () => bidTitle('editWalkthrough'),
      load: async () =>
        (await import('./screens/WalkthroughScreens')).EditWalkthroughScreen,
    },
    {
      name: 'QuickBid',
      path: 'walkthroughs/:walkthroughId/bid',
      access: 'manager',
      title: () => bidTitle('quickBid'),
      load: async () =>
        (await import('./screens/QuickBidScreens')).QuickBidScreen,
    },
    {
      name: 'EditBid',
      path: 'bids/:bidId/edit',
      access: 'manager',
      title: () => bidTitle('quickBid'),
      load: async () =>
        (await import('./screens/QuickBidScreens')).EditBidScreen,
    },
  ],
};

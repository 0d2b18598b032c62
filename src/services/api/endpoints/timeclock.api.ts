import { queryOptions } from '@tanstack/react-query';
import {
  hasFence,
  sitesRoutes,
} from '../../../../core/contract/sites.contract';
import { timeclockRoutes } from '../../../../core/contract/timeclock.contract';
import {
  applyMove,
  moveOfClaim,
  moveOfPunch,
  type ClockMove,
} from '../../../../core/rules/clock/moves';
import type { FencedSite } from '../../../../core/rules/clock/place';
import { snapshotOf } from '../../../../core/rules/clock/snapshot';
import { keepOffline, queryClient } from '../../cache';
import { defineQueuedWrite } from '../../outbox';
import { callApi } from '../calls';
import { readEveryPage } from '../every-page';

/** Punches and claims share it, so that the server learns of them in order. */
export const PUNCH_LANE = 'punches';

export interface SiteDisplay {
  /** The site's name. */
  title: string;
}

export const clockQuery = queryOptions({
  queryKey: ['time', 'clock'],
  async queryFn() {
    const askedAt = Date.now();
    const state = await callApi(timeclockRoutes.getClockState);
    return snapshotOf(state, { askedAt, answeredAt: Date.now() });
  },
});

/** Every fence of the company, because a cleaner may be sent anywhere with no signal. */
export const fencesQuery = queryOptions({
  queryKey: ['sites', 'fences'],
  async queryFn(): Promise<FencedSite[]> {
    const sites = await readEveryPage(query =>
      callApi(sitesRoutes.listSites, { query }),
    );
    return sites
      .filter(hasFence)
      .map(({ id, name, address, lat, lng, radiusM }) => ({
        id,
        name,
        address,
        lat,
        lng,
        radiusM,
      }));
  },
});

keepOffline(clockQuery.queryKey);
keepOffline(fencesQuery.queryKey);

/** The network may go again before the next fetch, so a sent move stays in the stored state. */
function keepMove(move: ClockMove | null): void {
  queryClient.setQueryData(clockQuery.queryKey, snapshot =>
    snapshot && move ? applyMove(snapshot, move) : undefined,
  );
}

export const punchWrites = defineQueuedWrite<
  typeof timeclockRoutes.createPunch,
  SiteDisplay
>({
  kind: 'punch',
  route: timeclockRoutes.createPunch,
  topics: ['time', 'shifts'],
  stampsAttempts: true,
  onSent: ({ held }, { id, body, display }) =>
    keepMove(moveOfPunch(body, { id, held, siteName: display.title })),
});

export const claimWrites = defineQueuedWrite<
  typeof timeclockRoutes.createTimeClaim,
  SiteDisplay
>({
  kind: 'claim',
  route: timeclockRoutes.createTimeClaim,
  topics: ['time', 'shifts'],
  stampsAttempts: true,
  onSent: (_, { id, body, display }) =>
    keepMove(moveOfClaim(body, { id, siteName: display.title })),
});

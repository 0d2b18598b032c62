import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  moveOfClaim,
  moveOfPunch,
  type ClaimBody,
  type ClockMove,
  type PunchBody,
} from '../../../../core/rules/clock/moves';
import type { FencedSite } from '../../../../core/rules/clock/place';
import type { ClockSnapshot } from '../../../../core/rules/clock/snapshot';
import {
  standingOf,
  type ClockStanding,
} from '../../../../core/rules/clock/standing';
import { SECOND_MS } from '../../../../core/rules/durations';
import {
  claimWrites,
  clockQuery,
  fencesQuery,
  punchWrites,
  type SiteDisplay,
} from '../../../services/api/endpoints/timeclock.api';
import { queryClient } from '../../../services/cache';
import { isWaiting, type OutboxItem } from '../../../services/outbox';
import { useMe } from '../../../services/session';
import { useNow } from '../../../shared/hooks';

export type ClockItem = OutboxItem<PunchBody | ClaimBody, SiteDisplay>;

const NO_FENCES: readonly FencedSite[] = [];

function inOrder(...kinds: (readonly ClockItem[])[]): ClockItem[] {
  return kinds.flat().sort((a, b) => a.order - b.order);
}

function movesOf(items: readonly ClockItem[]): ClockMove[] {
  return items.filter(isWaiting).flatMap(({ id, body, display }) => {
    const facts = { id, siteName: display.title };
    return (
      ('kind' in body ? moveOfClaim(body, facts) : moveOfPunch(body, facts)) ??
      []
    );
  });
}

/** The punches and claims that are still on this phone, oldest first. */
export function useClockItems(): ClockItem[] {
  const punches = punchWrites.useItems();
  const claims = claimWrites.useItems();
  return useMemo(() => inOrder(punches, claims), [punches, claims]);
}

export function useClockQuery(): UseQueryResult<ClockSnapshot> {
  return useQuery({ ...clockQuery, enabled: useMe().role !== 'client' });
}

/** The server's state plus what waits in the outbox. Undefined until the first fetch, and for clients. */
export function useClock(): ClockStanding | undefined {
  const { data: snapshot } = useClockQuery();
  const items = useClockItems();
  const now = useNow(15 * SECOND_MS);
  return useMemo(
    () => snapshot && standingOf(snapshot, movesOf(items), now),
    [snapshot, items, now],
  );
}

/** Every open site of the company. It works offline. */
export function useFences(): readonly FencedSite[] {
  const enabled = useMe().role !== 'client';
  return useQuery({ ...fencesQuery, enabled }).data ?? NO_FENCES;
}

/** For work that outlasts a render, such as waiting for a fix. */
export function currentClock(): ClockStanding | undefined {
  const snapshot = queryClient.getQueryData(clockQuery.queryKey);
  const items = inOrder(punchWrites.getItems(), claimWrites.getItems());
  return snapshot && standingOf(snapshot, movesOf(items), Date.now());
}

export function currentFences(): readonly FencedSite[] {
  return queryClient.getQueryData(fencesQuery.queryKey) ?? NO_FENCES;
}

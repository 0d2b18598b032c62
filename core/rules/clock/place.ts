import type { Site } from '../../contract/sites.contract';
import { checkFence, distanceBetween, type Reading } from '../geofence';
import type { ClockStanding } from './standing';

export type FencedSite = Pick<
  Site,
  'id' | 'name' | 'address' | 'lat' | 'lng' | 'radiusM'
>;

export interface Place {
  /** Where the next punch belongs. */
  site: FencedSite;
  distanceM: number;
  inside: boolean;
  /** Other sites whose fences hold the position, nearest first. An "out" has none. */
  alternatives: FencedSite[];
}

export function siteNamed(
  id: string | undefined,
  { sites }: Pick<ClockStanding, 'sites'>,
  fences: readonly FencedSite[],
): FencedSite | undefined {
  const isNamed = (site: FencedSite): boolean => site.id === id;
  return sites.find(isNamed) ?? fences.find(isNamed);
}

/**
 * Where a punch made with this reading belongs: an "out" at the site of its "in",
 * an "in" at a shift that is due, and otherwise at the site that the person stands in.
 * Null when the phone knows of no such site.
 */
export function placeOfPunch(
  standing: ClockStanding,
  fences: readonly FencedSite[],
  reading: Reading,
): Place | null {
  const { open, due, shift, sites } = standing;
  const holds = (site: FencedSite): boolean =>
    checkFence(site, reading).verdict === 'inside';
  const named = (of: { siteId: string }): FencedSite[] =>
    [siteNamed(of.siteId, standing, fences) ?? []].flat();

  const placeAt = (site: FencedSite, around: FencedSite[] = []): Place => ({
    site,
    distanceM: checkFence(site, reading).distanceM,
    inside: holds(site),
    alternatives: around.filter(({ id }) => id !== site.id),
  });

  const expected = open ? named(open)[0] : due.flatMap(named).find(holds);
  if (open || expected) {
    return expected ? placeAt(expected) : null;
  }
  const known = [...fences, ...sites.filter(site => !site.archived)];
  const nearest = [...new Map(known.map(site => [site.id, site])).values()]
    .map(site => ({ site, metres: distanceBetween(site, reading) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ site }) => site);
  const around = nearest.filter(holds);
  const [site] = [
    ...due.filter(({ status }) => status !== 'done').flatMap(named),
    ...around,
    ...(shift ? named(shift) : []),
    ...nearest,
  ];
  return site ? placeAt(site, around) : null;
}

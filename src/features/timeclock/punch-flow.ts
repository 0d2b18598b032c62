import type { PunchType } from '../../../core/contract/timeclock.contract';
import {
  placeOfPunch,
  type FencedSite,
  type Place,
} from '../../../core/rules/clock/place';
import { toIso } from '../../../core/rules/durations';
import { checkFence } from '../../../core/rules/geofence';
import { clockText } from '../../i18n/texts/clock.texts';
import { newRecordId } from '../../services/api';
import {
  PUNCH_LANE,
  punchWrites,
} from '../../services/api/endpoints/timeclock.api';
import { createObservable } from '../../services/data-layer/primitives/observable';
import { vibrate } from '../../services/haptics';
import {
  freshFix,
  type Fix,
  type LocationProblem,
} from '../../services/location';
import { outbox } from '../../services/outbox';
import { session } from '../../services/session';
import { chooseOne } from '../../shared/components/dialog';
import { currentClock, currentFences } from './hooks/useClock';

/** Long enough that the rest of a burst of taps cannot undo a punch. */
const SETTLE_MS = 1_500;
/** After this the phone may be in a pocket, so a refusal stays in the outbox until it is seen. */
const WATCHED_MS = 4_000;

export type Obstacle =
  | { kind: LocationProblem; accuracyM?: number }
  | { kind: 'outside'; place: Place; fix: Fix }
  | { kind: 'noSites' }
  | { kind: 'refused'; error: unknown };

export type PunchAttempt = { type: PunchType } & (
  | { step: 'locating'; stop: () => void }
  | { step: 'punched' }
  | { step: 'blocked'; obstacle: Obstacle }
);

/** One for the whole app: the button and the arrival prompt must not both punch. */
export const punchAttempt = createObservable<PunchAttempt | null>(null);

export function endAttempt(): void {
  const attempt = punchAttempt.get();
  punchAttempt.set(null);
  if (attempt?.step === 'locating') {
    attempt.stop();
  }
}

session.onSignOut(endAttempt);

function block(type: PunchType, obstacle: Obstacle): void {
  vibrate('error');
  punchAttempt.set({ type, step: 'blocked', obstacle });
}

async function chooseSite(
  sites: FencedSite[],
): Promise<FencedSite | undefined> {
  const id = await chooseOne({
    title: clockText('whichSite'),
    choices: sites.map(site => ({
      value: site.id,
      label: site.name,
      detail: site.address,
      icon: 'office-building-outline',
    })),
  });
  return sites.find(site => site.id === id);
}

async function save(
  type: PunchType,
  site: FencedSite,
  fix: Fix,
): Promise<void> {
  const { lat, lng, accuracyM, mocked } = fix;
  const { id, outcome } = await punchWrites.enqueue(
    {
      body: {
        ...{ type, lat, lng, accuracyM, mocked },
        id: newRecordId(),
        siteId: site.id,
        deviceTime: toIso(Date.now()),
        deviceId: session.deviceId(),
      },
    },
    { lane: PUNCH_LANE, display: { title: site.name } },
  );
  const punched: PunchAttempt = { type, step: 'punched' };
  punchAttempt.set(punched);
  vibrate('success');
  setTimeout(() => punchAttempt.get() === punched && endAttempt(), SETTLE_MS);

  const shownAt = Date.now();
  const result = await outcome;
  if (result.status === 'refused') {
    if (Date.now() - shownAt < WATCHED_MS) {
      await outbox.discard(id);
    }
    throw result.error;
  }
}

async function locateAndSave(
  type: PunchType,
  chosen: FencedSite | undefined,
): Promise<void> {
  const wait = new AbortController();
  const locating: PunchAttempt = {
    type,
    step: 'locating',
    stop: () => wait.abort(),
  };
  punchAttempt.set(locating);
  const result = await freshFix({ signal: wait.signal });
  if (punchAttempt.get() !== locating) {
    return;
  }
  if ('problem' in result) {
    const accuracyM = result.lastFix?.accuracyM;
    return block(type, { kind: result.problem, accuracyM });
  }
  const { fix } = result;
  const standing = currentClock();
  // Another device may have punched during the wait.
  if (!standing || !standing.open !== (type === 'in')) {
    return endAttempt();
  }
  if (chosen && checkFence(chosen, fix).verdict === 'inside') {
    return save(type, chosen, fix);
  }
  const place = placeOfPunch(standing, currentFences(), fix);
  if (!place) {
    return block(type, { kind: 'noSites' });
  }
  if (!place.inside) {
    return block(type, { kind: 'outside', place, fix });
  }
  if (place.alternatives.length === 0) {
    return save(type, place.site, fix);
  }
  // The answer can take longer than a fix stays fresh, so the site is located again.
  const site = await chooseSite([place.site, ...place.alternatives]);
  return site ? locateAndSave(type, site) : endAttempt();
}

/** Takes a fix, checks the fence and queues the punch. `punchAttempt` tells how it goes. */
export async function punch(type: PunchType, site?: FencedSite): Promise<void> {
  const running = punchAttempt.get();
  if (!running || running.step === 'blocked') {
    await locateAndSave(type, site).catch(error =>
      block(type, { kind: 'refused', error }),
    );
  }
}

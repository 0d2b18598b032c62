import type { Tick } from '../../../core/contract/checklists.contract';
import type {
  Visit,
  VisitListing,
  VisitScan,
} from '../../../core/contract/visits.contract';
import { checklistText } from '../../i18n/texts/checklists.texts';
import { visitText as t } from '../../i18n/texts/visits.texts';
import type { IconName, StatusTagProps } from '../../shared/components/ui';
import type { Tone } from '../../theme';
import { standingOf, standingTones } from './standing';

/** Its standing, then whatever a manager should look into. */
export function tagsOf(visit: VisitListing): StatusTagProps[] {
  const standing = standingOf(visit);
  const { damagedLabels, fastScans } = visit;
  const tags: (StatusTagProps | false)[] = [
    { label: t(`standing_${standing}`), tone: standingTones[standing] },
    damagedLabels > 0 && {
      label: t('damagedLabels', { count: damagedLabels }),
      tone: 'amber',
      icon: 'qrcode-remove',
    },
    fastScans > 0 && {
      label: t('fastScans', { count: fastScans }),
      tone: 'red',
      icon: 'run-fast',
    },
  ];
  return tags.filter(tag => tag !== false);
}

export function crewNames({ crew }: VisitListing): string {
  return [...new Set(crew.map(({ name }) => name))].join(', ');
}

export function areaNameIn({ areas }: Visit, areaId: string | null): string {
  return areas.find(({ id }) => id === areaId)?.name ?? checklistText('noArea');
}

export function tooFastWords(
  visit: Visit,
  { tooFast }: VisitScan,
): string | undefined {
  return tooFast
    ? t('tooFast', {
        seconds: tooFast.seconds,
        area: areaNameIn(visit, tooFast.afterAreaId),
      })
    : undefined;
}

export function finishedWords(visits: readonly VisitListing[]): string {
  return t('finishedOf', {
    done: visits.filter(({ state }) => state === 'ended').length,
    count: visits.length,
  });
}

/** The icon of an item with that tick, or with none. */
export function markOf(
  tick: Tick | null,
  isOver = false,
): { icon: IconName; tone: Tone } {
  if (tick) {
    return tick.outcome === 'skipped'
      ? { icon: 'cancel', tone: 'amber' }
      : { icon: 'check-circle', tone: 'green' };
  }
  return isOver
    ? { icon: 'close-circle-outline', tone: 'red' }
    : { icon: 'checkbox-blank-circle-outline', tone: 'grey' };
}

import type { ManagerToday } from '../../../../core/contract/time-review.contract';
import { useTimeReviewTexts } from '../../../i18n/texts/time-review.texts';
import { openScreen } from '../../../services/navigation';
import type { HeroCount } from '../../../shared/components/layout/Hero';

const UNKNOWN = '–';

export function useHeroCounts(today: ManagerToday | undefined): HeroCount[] {
  const t = useTimeReviewTexts();
  return [
    {
      label: t('onSite'),
      value: today?.onSiteCount ?? UNKNOWN,
      onPress: () => openScreen('OnSite'),
    },
    {
      label: t('late'),
      value: today?.lateCount ?? UNKNOWN,
      onPress: () => openScreen('Absences'),
    },
    {
      label: t('missing'),
      value: today?.missingCount ?? UNKNOWN,
      onPress: () => openScreen('Absences'),
    },
    {
      label: t('toReview'),
      value: today?.reviewCount ?? UNKNOWN,
      onPress: () => openScreen('ReviewQueue'),
    },
  ];
}

import type { Timesheet } from '../../../../core/contract/timesheets.contract';
import { sumHours, totalSeconds } from '../../../../core/rules/hours/overtime';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import type { StatusTagProps } from '../../../shared/components/ui/StatusTag';
import { useFormat } from '../../../shared/hooks';

/** What a reader must know before trusting a sheet's total. */
export function useSheetTags({
  unapprovedCount,
  adjustments,
}: Timesheet): StatusTagProps[] {
  const t = useTimesheetTexts();
  const format = useFormat();
  const tags: StatusTagProps[] = [];
  if (unapprovedCount > 0) {
    tags.push({
      tone: 'grey',
      label: t('unapprovedCount', { count: unapprovedCount }),
    });
  }
  if (adjustments.length > 0) {
    const hours = format.duration(totalSeconds(sumHours(adjustments)));
    tags.push({ tone: 'blue', label: `${t('adjustment')} ${hours}` });
  }
  return tags;
}

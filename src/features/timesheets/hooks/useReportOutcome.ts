import type { BulkApproval } from '../../../../core/contract/time-review.contract';
import { describeRefusal } from '../../../i18n';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import { toast } from '../../../shared/components/ui';

/** Says what a bulk decision did, and why it left anything out. */
export function useReportOutcome(): (
  done: string,
  skipped: BulkApproval['skipped'],
) => void {
  const t = useTimesheetTexts();
  return (done, skipped) =>
    toast(
      done,
      skipped[0] && {
        tone: 'amber',
        detail: t('skipped', {
          count: skipped.length,
          why: describeRefusal(skipped[0]),
        }),
      },
    );
}

import type { LockReadiness } from '../../../../core/contract/timesheets.contract';
import type { PayRange } from '../../../../core/rules/hours/pay-ranges';
import { usePayPeriodTexts } from '../../../i18n/texts/pay-periods.texts';
import { newRecordId } from '../../../services/api';
import { timesheetsApi } from '../../../services/api/endpoints/timesheets.api';
import { askReason, confirm } from '../../../shared/components/dialog';
import { toast } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { useReportOutcome } from './useReportOutcome';

type PeriodActions = Record<
  'approveReady' | 'lock' | 'reopen',
  () => Promise<unknown>
>;

/** Each asks first, and shows a refusal in its dialog. */
export function usePeriodActions(
  range: PayRange,
  {
    unsettled,
    ownReady,
    missedCount,
    skipped: gap,
    readyFromBefore,
    travel,
    locks,
  }: LockReadiness,
): PeriodActions {
  const t = usePayPeriodTexts();
  const format = useFormat();
  const report = useReportOutcome();
  const period = format.dayRange(range.from, range.to);

  async function approve(): Promise<void> {
    const outcomes = [await timesheetsApi.approve({ body: { filter: range } })];
    if (readyFromBefore.length > 0) {
      outcomes.push(
        await timesheetsApi.approve({ body: { entries: readyFromBefore } }),
      );
    }
    report(
      t('approved', {
        count: outcomes.reduce((sum, { approved }) => sum + approved, 0),
      }),
      outcomes.flatMap(({ skipped }) => skipped),
    );
  }

  return {
    approveReady: () =>
      confirm({
        icon: 'check-all',
        tone: 'green',
        title: t('approve', { count: unsettled.ready - ownReady }),
        message: t('approveMessage', { period }),
        confirmLabel: t('approveAll'),
        action: approve,
      }),
    lock() {
      const id = newRecordId();
      const sentences = [
        t('lockMessage'),
        gap && t('lockSkipped', { period: format.dayRange(gap.from, gap.to) }),
        travel.count > 0 &&
          t('lockTravel', { hours: format.durationInWords(travel.seconds) }),
        missedCount > 0 && t('lockMissed', { count: missedCount }),
      ];
      return confirm({
        icon: 'lock-outline',
        tone: 'green',
        title: t('lockTitle', { period }),
        message: sentences.filter(Boolean).join(' '),
        confirmLabel: t('lockConfirm'),
        action: async () => {
          await timesheetsApi.lock({ body: { id, ...range } });
          toast(t('lockedToast', { period }));
        },
      });
    },
    reopen: () =>
      askReason({
        icon: 'lock-open-variant-outline',
        title: t('reopenTitle', { period }),
        message: t('reopenMessage'),
        confirmLabel: t('reopen'),
        action: async reason => {
          await timesheetsApi.reopen({
            params: { id: locks[0]?.id ?? '' },
            body: { reason },
          });
          toast(t('reopenedToast', { period }));
        },
      }),
  };
}

import type { BodyOf } from '../../../../core/contract/route';
import type { timeReviewRoutes } from '../../../../core/contract/time-review.contract';
import type { TimeEntry } from '../../../../core/contract/timeclock.contract';
import { describeRefusal } from '../../../i18n';
import { useTimeReviewTexts } from '../../../i18n/texts/time-review.texts';
import { timeReviewApi } from '../../../services/api/endpoints/time-review.api';
import { confirm } from '../../../shared/components/dialog';
import { toast } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import type { EntryFilter } from './useReviewQueries';

type Request = BodyOf<typeof timeReviewRoutes.approveTimeEntries>;

interface BulkApproval {
  approveSelected: (entries: TimeEntry[]) => Promise<boolean>;
  approveUnflagged: (filter: EntryFilter, count: number) => Promise<boolean>;
}

export function useBulkApproval(): BulkApproval {
  const t = useTimeReviewTexts();
  const format = useFormat();

  async function approve(body: Request): Promise<void> {
    const { approved, skipped } = await timeReviewApi.approveMany({ body });
    const causes = new Set(skipped.map(refusal => describeRefusal(refusal)));
    toast(
      t('approvedCount', { count: approved }),
      skipped.length > 0
        ? {
            tone: 'amber',
            detail: [t('skipped', { count: skipped.length }), ...causes].join(
              ' ',
            ),
          }
        : {},
    );
  }

  const ask = (
    count: number,
    message: string,
    body: Request,
  ): Promise<boolean> =>
    confirm({
      title: t('approveTitle', { count }),
      message,
      confirmLabel: t('approve'),
      tone: 'green',
      action: () => approve(body),
    });

  return {
    approveSelected(entries) {
      const count = entries.filter(
        ({ status }) => status === 'needs_review',
      ).length;
      return ask(
        entries.length,
        count > 0 ? t('approveFlagged', { count }) : t('approveAsIs'),
        {
          entries: entries.map(({ id, version }) => ({ id, version })),
        },
      );
    },
    approveUnflagged: ({ userId, siteId, from, to }, count) =>
      ask(count, t('approveRange', { range: format.dayRange(from, to) }), {
        filter: { userId, siteId, from, to },
      }),
  };
}

import type { TimeEntry } from '../../../../core/contract/timeclock.contract';
import { useHoursTexts } from '../../../i18n/texts/hours.texts';
import { useTimeReviewTexts } from '../../../i18n/texts/time-review.texts';
import { Row } from '../../../shared/components/layout';
import type { TableColumn } from '../../../shared/components/list';
import { AppText, StatusTag } from '../../../shared/components/ui';
import { useEntryWords } from './useEntryWords';

export function useEntryColumns(): TableColumn<TimeEntry>[] {
  const t = useTimeReviewTexts();
  const own = useHoursTexts();
  const words = useEntryWords();
  return [
    { title: t('employee'), flex: 2, cell: entry => entry.userName },
    { title: own('site'), flex: 2, cell: entry => entry.siteName },
    { title: t('times'), flex: 3, cell: words.times },
    { title: t('hours'), width: 64, align: 'right', cell: words.hours },
    {
      title: t('fence'),
      width: 140,
      cell: entry => <StatusTag {...words.fence(entry)} />,
    },
    {
      title: t('flags'),
      flex: 3,
      cell: entry => (
        <AppText variant="detail" ink="amber">
          {words.flags(entry)}
        </AppText>
      ),
    },
    {
      title: t('status'),
      width: 150,
      cell: entry => (
        <Row wrap gap="xs">
          {words.tags(entry).map(tag => (
            <StatusTag key={tag.label} {...tag} />
          ))}
        </Row>
      ),
    },
  ];
}

import type { ReactElement } from 'react';
import type { TimeEntry } from '../../../../core/contract/timeclock.contract';
import { useHoursTexts } from '../../../i18n/texts/hours.texts';
import { useTimeReviewTexts } from '../../../i18n/texts/time-review.texts';
import { Row } from '../../../shared/components/layout';
import type {
  RecordCardProps,
  TableColumn,
} from '../../../shared/components/list';
import { AppText, Avatar, StatusTag } from '../../../shared/components/ui';
import { unbroken, useEntryWords } from './useEntryWords';

interface EntryLook {
  card: (entry: TimeEntry) => RecordCardProps;
  columns: TableColumn<TimeEntry>[];
}

/** An entry as a row under its day's heading. */
export function useEntryLook(): EntryLook {
  const t = useTimeReviewTexts();
  const own = useHoursTexts();
  const words = useEntryWords();

  const flagsOf = (entry: TimeEntry): ReactElement => (
    <AppText
      variant="label"
      ink={entry.status === 'needs_review' ? 'amber' : 'muted'}
    >
      {words.flags(entry)}
    </AppText>
  );

  return {
    card: entry => ({
      leading: <Avatar name={entry.userName} />,
      title: entry.userName,
      details: [
        entry.siteName,
        unbroken(words.times(entry)),
        !!entry.scheduled &&
          unbroken(t('ofScheduled', { length: words.scheduledHours(entry) })),
      ],
      value: words.hours(entry),
      tags: [...words.tags(entry), words.fence(entry)],
      children: entry.flags.length > 0 && flagsOf(entry),
    }),
    columns: [
      { title: t('employee'), flex: 3, cell: entry => entry.userName },
      { title: own('site'), flex: 3, cell: entry => entry.siteName },
      { title: t('times'), width: 176, cell: entry => words.times(entry) },
      { title: t('worked'), width: 88, align: 'right', cell: words.hours },
      {
        title: t('scheduled'),
        width: 104,
        align: 'right',
        cell: words.scheduledHours,
      },
      {
        title: t('fence'),
        width: 130,
        cell: entry => <StatusTag {...words.fence(entry)} />,
      },
      { title: t('flags'), flex: 2.5, cell: flagsOf },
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
    ],
  };
}

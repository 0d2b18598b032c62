import type { ReactElement } from 'react';
import type { TimeEntry } from '../../../../core/contract/timeclock.contract';
import { useTimeReviewTexts } from '../../../i18n/texts/time-review.texts';
import { Column, Row } from '../../../shared/components/layout';
import type {
  RecordCardProps,
  TableColumn,
} from '../../../shared/components/list';
import { AppText, Avatar, StatusTag } from '../../../shared/components/ui';
import { unbroken } from '../../../shared/utils/join-details';
import { useEntryWords } from './useEntryWords';

interface EntryLook {
  card: (entry: TimeEntry) => RecordCardProps;
  columns: TableColumn<TimeEntry>[];
}

/** An entry as a row under its day's heading. */
export function useEntryLook(): EntryLook {
  const t = useTimeReviewTexts();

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
      {
        title: t('employee'),
        cell: entry => (
          <>
            <AppText variant="strong">{entry.userName}</AppText>
            <AppText variant="detail" ink="secondary">
              {entry.siteName}
            </AppText>
          </>
        ),
      },
      { title: t('times'), width: 184, cell: entry => words.times(entry) },
      { title: t('worked'), width: 88, align: 'right', cell: words.hours },
      {
        title: t('scheduled'),
        width: 104,
        align: 'right',
        cell: words.scheduledHours,
      },
      {
        title: t('fence'),
        width: 156,
        cell: entry => <StatusTag {...words.fence(entry)} />,
      },

      {
        title: t('status'),
        cell: entry => (
          <Column gap="xs">
            <Row wrap gap="xs">
              {words.tags(entry).map(tag => (
                <StatusTag key={tag.label} {...tag} />
              ))}
            </Row>
            {entry.flags.length > 0 && flagsOf(entry)}
          </Column>
        ),
      },
    ],
  };
}

import type { ReactElement } from 'react';
import type { TimeEntry } from '../../../../core/contract/timeclock.contract';
import { RecordCard } from '../../../shared/components/list';
import { AppText, Avatar } from '../../../shared/components/ui';
import { useEntryWords } from '../hooks/useEntryWords';

interface EntryCardProps {
  entry: TimeEntry;
}

export function EntryCard({ entry }: EntryCardProps): ReactElement {
  const words = useEntryWords();
  return (
    <RecordCard
      leading={<Avatar name={entry.userName} />}
      title={entry.userName}
      details={[entry.siteName, words.times(entry)]}
      value={words.hours(entry)}
      tags={[...words.tags(entry), words.fence(entry)]}
    >
      {entry.flags.length > 0 && (
        <AppText variant="detail" ink="amber">
          {words.flags(entry)}
        </AppText>
      )}
    </RecordCard>
  );
}

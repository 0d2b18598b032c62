import type { ReactElement } from 'react';
import type { TimeEntry } from '../../../../../core/contract/timeclock.contract';
import { useHoursTexts } from '../../../../i18n/texts/hours.texts';
import { useEntryTexts } from '../../../../i18n/texts/time-entry.texts';
import { useFlagTexts } from '../../../../i18n/texts/time-flags.texts';
import { openScreen } from '../../../../services/navigation';
import { Column } from '../../../../shared/components/layout';
import { RecordCard } from '../../../../shared/components/list';
import {
  AppText,
  Avatar,
  Button,
  Fact,
} from '../../../../shared/components/ui';
import { useFormat } from '../../../../shared/hooks';
import { hasCountedTime, useSpanWords } from '../../../timeclock';
import { scheduledSeconds } from '../../entry-facts';
import { useEntryWords } from '../../hooks/useEntryWords';

interface EntrySummaryProps {
  entry: TimeEntry;
}

export function EntrySummary({ entry }: EntrySummaryProps): ReactElement {
  const t = useEntryTexts();
  const own = useHoursTexts();
  const flagText = useFlagTexts();
  const format = useFormat();
  const words = useEntryWords();
  const spanWords = useSpanWords();
  const { start, end, scheduled, shiftId } = entry;
  const planned = scheduledSeconds(entry);
  const excess =
    planned !== null && hasCountedTime(entry) ? entry.seconds - planned : null;
  return (
    <RecordCard
      leading={<Avatar name={entry.userName} />}
      title={entry.userName}
      details={[entry.siteName]}
      value={words.hours(entry)}
      tags={[...words.tags(entry), words.fence(entry)]}
      actions={
        !!shiftId && (
          <Button
            variant="plain"
            icon="calendar-outline"
            label={t('openShift')}
            onPress={() => openScreen('Shift', { shiftId })}
          />
        )
      }
    >
      <Column gap="xs">
        <Fact
          label={own('start')}
          value={start ? format.dayTime(start) : flagText('kind_missing_in')}
          ink={start ? undefined : 'red'}
        />
        {!entry.running && (
          <Fact
            label={own('end')}
            value={end ? format.dayTime(end) : flagText('kind_missing_out')}
            ink={end ? undefined : 'red'}
          />
        )}
        {entry.breaks.map(pause => (
          <Fact
            key={pause.start}
            label={own('unpaidBreak')}
            value={spanWords(pause)}
          />
        ))}
        <Fact
          label={own('scheduled')}
          value={
            scheduled &&
            `${spanWords(scheduled)} (${words.scheduledHours(entry)})`
          }
        />
        <Fact
          label={t('difference')}
          value={
            excess !== null &&
            `${excess > 0 ? '+' : ''}${format.duration(excess)}`
          }
        />
        {entry.clocksChanged && (
          <AppText variant="detail" ink="secondary">
            {own('clocksChanged')}
          </AppText>
        )}
      </Column>
    </RecordCard>
  );
}

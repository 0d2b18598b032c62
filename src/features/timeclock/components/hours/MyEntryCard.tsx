import type { ReactElement } from 'react';
import type { TimeEvent } from '../../../../../core/contract/time-review.contract';
import type { TimeEntry } from '../../../../../core/contract/timeclock.contract';
import { useClockTexts } from '../../../../i18n/texts/clock.texts';
import { useHoursTexts } from '../../../../i18n/texts/hours.texts';
import { Column, Row } from '../../../../shared/components/layout';
import { RecordCard } from '../../../../shared/components/list';
import {
  AppText,
  Button,
  Fact,
  Timeline,
} from '../../../../shared/components/ui';
import { useFormat } from '../../../../shared/hooks';
import { hasCountedTime, statusTones } from '../../entry-status';
import { useSpanWords } from '../../hooks/useSpanWords';
import { openClaim } from '../../open-claim';
import { ChangeFacts, useChangeTitle } from './ChangeFacts';

interface MyEntryCardProps {
  entry: TimeEntry;
  changes: readonly TimeEvent[];
}

function EntryDetails({ entry, changes }: MyEntryCardProps): ReactElement {
  const t = useHoursTexts();
  const clock = useClockTexts();
  const format = useFormat();
  const spanWords = useSpanWords();
  const titleOf = useChangeTitle();
  const isVoid = entry.status === 'void';
  const kind = entry.start && !entry.end ? 'forgot_out' : 'dispute';
  const remarks = [
    ...entry.flags.map(flag => t(`flag_${flag}`)),
    ...(entry.clocksChanged ? [t('clocksChanged')] : []),
  ];
  return (
    <Column>
      <Fact
        label={t('scheduled')}
        value={entry.scheduled && spanWords(entry.scheduled)}
      />
      {entry.breaks.map(pause => (
        <Fact
          key={pause.start}
          label={t('unpaidBreak')}
          value={spanWords(pause)}
        />
      ))}
      {remarks.length > 0 && (
        <AppText ink="secondary">{remarks.join(' ')}</AppText>
      )}
      {changes.length > 0 && (
        <Timeline
          steps={changes.map(change => ({
            id: change.id,
            icon: 'pencil-outline',
            tone: 'blue',
            title: titleOf(change),
            when: format.dayTime(change.at),
            note: <ChangeFacts change={change} />,
          }))}
        />
      )}
      <Row wrap>
        {kind === 'forgot_out' && !isVoid && (
          <Button
            variant="secondary"
            label={clock('claim_forgot_out')}
            onPress={() => openClaim('forgot_out', entry)}
          />
        )}
        <Button
          variant="secondary"
          icon="flag-outline"
          label={clock(isVoid ? 'claim_not_punched' : 'claim_dispute')}
          onPress={() =>
            isVoid ? openClaim('not_punched') : openClaim('dispute', entry)
          }
        />
      </Row>
    </Column>
  );
}

export function MyEntryCard(props: MyEntryCardProps): ReactElement {
  const t = useHoursTexts();
  const format = useFormat();
  const spanWords = useSpanWords();
  const { entry } = props;
  const tone = statusTones[entry.status];
  return (
    <RecordCard
      icon={entry.travel ? 'car-outline' : 'clock-outline'}
      tone={tone}
      title={entry.siteName}
      details={[
        entry.travel && t('travel'),
        entry.running && entry.start
          ? t('since', { time: format.time(entry.start) })
          : spanWords(entry),
      ]}
      value={hasCountedTime(entry) ? format.duration(entry.seconds) : undefined}
      status={{ tone, label: t(`status_${entry.status}`) }}
      tags={[
        ...(entry.held
          ? [{ tone: 'red', label: t('notCounted') } as const]
          : []),
        ...(entry.edited
          ? [{ tone: 'blue', label: t('edited') } as const]
          : []),
      ]}
      expanded={<EntryDetails {...props} />}
    />
  );
}

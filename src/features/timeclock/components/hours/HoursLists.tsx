import type { ReactElement, ReactNode } from 'react';
import { useClockTexts } from '../../../../i18n/texts/clock.texts';
import { useHoursTexts } from '../../../../i18n/texts/hours.texts';
import { Column } from '../../../../shared/components/layout';
import { RecordList, rowsOf } from '../../../../shared/components/list';
import { WeekStepper } from '../../../../shared/components/pickers';
import { useFormat } from '../../../../shared/hooks';
import { claimTones } from '../../entry-status';
import { useClockItems } from '../../hooks/useClock';
import {
  useMyChanges,
  useMyClaims,
  useMyEntries,
  useMySheet,
} from '../../hooks/useMyHours';
import { useSpanWords } from '../../hooks/useSpanWords';
import { ChangeFacts, useChangeTitle } from './ChangeFacts';
import { MyEntryCard } from './MyEntryCard';
import { Remark } from './Remark';
import { UnsentCards } from './UnsentCards';
import { WeekTotals } from './WeekTotals';

interface ListFrame {
  top: ReactNode;
  footer: ReactNode;
}

interface WeekListProps extends ListFrame {
  week: string;
  onWeek: (week: string) => void;
}

export function WeekList({
  week,
  onWeek,
  ...frame
}: WeekListProps): ReactElement {
  const t = useHoursTexts();
  const format = useFormat();
  const sheet = useMySheet(week);
  const changes = rowsOf(useMyChanges().data);
  return (
    <RecordList
      {...frame}
      query={useMyEntries(week)}
      header={
        <Column>
          <WeekStepper value={week} onChange={onWeek} />
          {sheet && <WeekTotals sheet={sheet} />}
          <UnsentCards items={useClockItems()} />
        </Column>
      }
      groupOf={entry => format.day(entry.workday)}
      renderItem={entry => (
        <MyEntryCard
          entry={entry}
          changes={changes.filter(({ entryId }) => entryId === entry.id)}
        />
      )}
      empty={{
        icon: 'clock-outline',
        title: t('noEntries'),
        hint: t('noEntriesHint'),
      }}
    />
  );
}

export function ChangeList(frame: ListFrame): ReactElement {
  const t = useHoursTexts();
  const format = useFormat();
  const titleOf = useChangeTitle();
  return (
    <RecordList
      {...frame}
      query={useMyChanges()}
      card={change => ({
        icon: 'pencil-outline',
        tone: change.action === 'voided' ? 'red' : 'blue',
        title: titleOf(change),
        details: [
          (change.after ?? change.before)?.siteName,
          format.dayTime(change.at),
        ],
        children: <ChangeFacts change={change} />,
      })}
      empty={{
        icon: 'pencil-off-outline',
        title: t('noChanges'),
        hint: t('noChangesHint'),
      }}
    />
  );
}

export function ClaimList(frame: ListFrame): ReactElement {
  const t = useHoursTexts();
  const clock = useClockTexts();
  const format = useFormat();
  const spanWords = useSpanWords();
  const query = useMyClaims();
  const known = new Set(rowsOf(query.data).map(({ id }) => id));
  const unsent = useClockItems().filter(
    ({ id, body }) => 'kind' in body && !known.has(id),
  );
  return (
    <RecordList
      {...frame}
      query={query}
      header={
        unsent.length > 0 && (
          <Column gap="sm">
            <UnsentCards items={unsent} />
          </Column>
        )
      }
      card={claim => ({
        icon: 'flag-outline',
        tone: claimTones[claim.status],
        title: clock(`claim_${claim.kind}`),
        details: [
          claim.siteName,
          spanWords(claim, true) || format.day(claim.createdAt),
        ],
        status: {
          tone: claimTones[claim.status],
          label: t(`claim_${claim.status}`),
        },
        children: (
          <Column gap="sm">
            <Remark label={t('youWrote')} text={claim.reason} />
            <Remark
              label={t('answerBy', { name: claim.answeredByName })}
              text={claim.answer}
            />
          </Column>
        ),
      })}
      empty={{
        icon: 'flag-outline',
        title: t('noClaims'),
        hint: t('noClaimsHint'),
      }}
    />
  );
}

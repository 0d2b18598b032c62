import type { ReactElement } from 'react';
import type {
  ClaimStatus,
  TimeClaim,
} from '../../../../../core/contract/timeclock.contract';
import { useHoursTexts } from '../../../../i18n/texts/hours.texts';
import { useEntryTexts } from '../../../../i18n/texts/time-entry.texts';
import { useFlagTexts } from '../../../../i18n/texts/time-flags.texts';
import { Column, Section } from '../../../../shared/components/layout';
import { RecordCard } from '../../../../shared/components/list';
import { Button, Fact } from '../../../../shared/components/ui';
import { useFormat } from '../../../../shared/hooks';
import { claimTones, Remark, useSpanWords } from '../../../timeclock';
import { acceptsClaim, type ReviewedEntry } from '../../entry-facts';
import { useDecisions, useMayDecide } from '../../hooks/useDecisions';

interface EntryClaimsProps {
  entry: ReviewedEntry;
}

export function EntryClaims({ entry }: EntryClaimsProps): ReactElement {
  const t = useEntryTexts();
  const own = useHoursTexts();
  const flagText = useFlagTexts();
  const format = useFormat();
  const spanWords = useSpanWords();
  const { askToAccept } = useDecisions(entry);
  const acceptance = useMayDecide()(entry) && acceptsClaim(entry) && entry.fix;
  const statusName = (status: ClaimStatus): string =>
    status === 'pending' ? t('claim_pending') : own(`claim_${status}`);
  // A dispute names only the ends that it wants changed.
  const claimedSpan = (claim: TimeClaim): Pick<TimeClaim, 'start' | 'end'> =>
    claim.kind === 'dispute' && (claim.start ?? claim.end)
      ? { start: claim.start ?? entry.start, end: claim.end ?? entry.end }
      : claim;
  return (
    <Section title={t('claims')}>
      {entry.claims.map(claim => (
        <RecordCard
          key={claim.id}
          icon="message-alert-outline"
          tone={claimTones[claim.status]}
          title={flagText(`claim_${claim.kind}`)}
          details={[format.dayTime(claim.createdAt)]}
          status={{
            tone: claimTones[claim.status],
            label: statusName(claim.status),
          }}
          actions={
            claim.status === 'pending' &&
            acceptance && (
              <Button
                variant="plain"
                icon="reply-outline"
                label={t('acceptWithNote')}
                onPress={() => askToAccept(acceptance)}
              />
            )
          }
        >
          <Column gap="sm">
            <Fact
              label={t('claimed')}
              value={spanWords(claimedSpan(claim), true)}
            />
            <Remark label={entry.userName} text={claim.reason} />
            <Remark
              label={own('answerBy', { name: claim.answeredByName })}
              text={claim.answer}
            />
          </Column>
        </RecordCard>
      ))}
    </Section>
  );
}

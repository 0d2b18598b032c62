import type { ReactElement } from 'react';
import type { LikelyFix } from '../../../../../core/contract/time-review.contract';
import { describeRefusal } from '../../../../i18n';
import { useEntryTexts } from '../../../../i18n/texts/time-entry.texts';
import { useFlagTexts } from '../../../../i18n/texts/time-flags.texts';
import { useTimeReviewTexts } from '../../../../i18n/texts/time-review.texts';
import { openScreen } from '../../../../services/navigation';
import { Button } from '../../../../shared/components/ui';
import { useFormat } from '../../../../shared/hooks';
import {
  acceptsClaim,
  pendingClaims,
  rivalsOf,
  type ReviewedEntry,
} from '../../entry-facts';
import { useDecisions, useMayDecide } from '../../hooks/useDecisions';
import { useExplanation } from '../../hooks/useExplanation';
import { useOneTap } from '../../hooks/useTapGuard';
import { CaseLayout } from './CaseLayout';
import { OverlapChoice } from './OverlapChoice';

interface EntryCaseProps {
  entry: ReviewedEntry;
}

function FixButton({
  entry,
  fix,
}: EntryCaseProps & { fix: LikelyFix }): ReactElement {
  const t = useEntryTexts();
  const list = useTimeReviewTexts();
  const format = useFormat();
  const { apply } = useDecisions(entry);

  function label(): string {
    if (fix.kind === 'void') {
      return t('void');
    }
    if (acceptsClaim(entry)) {
      return t('acceptClaim');
    }
    if (fix.kind === 'approve') {
      return entry.flags.includes('locked_period')
        ? t('approveAdjustment')
        : list('approve');
    }
    return t(fix.end ? 'endAt' : 'startAt', {
      time: format.time(fix.end ?? fix.start ?? ''),
    });
  }

  return (
    <Button
      variant={fix.kind === 'void' ? 'danger' : 'green'}
      icon={fix.kind === 'void' ? 'cancel' : 'check'}
      label={label()}
      {...useOneTap(() => apply(fix))}
    />
  );
}

function Remedies({ entry }: EntryCaseProps): ReactElement {
  const t = useEntryTexts();
  const { askToDecline, askToVoid } = useDecisions(entry);
  const { id, fix } = entry;
  const isProposal = fix?.kind === 'correct' && fix.basis !== 'claim';
  // Declining any other claim would also void the end that was really punched.
  const declinable = pendingClaims(entry)
    .filter(({ kind }) => kind === 'dispute' || kind === 'not_punched')
    .at(-1);
  return (
    <>
      {declinable && (
        <Button
          variant="danger"
          label={t('decline')}
          onPress={() => askToDecline(declinable)}
        />
      )}
      {!fix && !declinable && (
        <Button variant="danger" label={t('void')} onPress={askToVoid} />
      )}
      {(!fix || isProposal) && (
        <Button
          variant="secondary"
          label={t('setTimes')}
          onPress={() => openScreen('CorrectTimeEntry', { entryId: id })}
        />
      )}
      {fix && <FixButton entry={entry} fix={fix} />}
    </>
  );
}

/** What happened to an entry that needs review, and its likely fix. */
export function EntryCase({ entry }: EntryCaseProps): ReactElement {
  const t = useEntryTexts();
  const flagText = useFlagTexts();
  const { whatHappened, sourceOf } = useExplanation();
  const mayDecide = useMayDecide()(entry);
  const {
    fix,
    running,
    userName,
    flags: [worst],
  } = entry;
  const isOverlap = fix?.kind === 'void' && rivalsOf(entry).length > 0;

  function note(): string | false {
    if (!mayDecide) {
      return describeRefusal({ code: 'own_time' });
    }
    return running
      ? t('stillIn')
      : fix?.kind === 'correct' && sourceOf(fix, entry);
  }

  return (
    <CaseLayout
      label={worst ? `${userName}, ${flagText(`kind_${worst}`)}` : userName}
      sentences={worst ? whatHappened(entry) : [t('byManager')]}
      note={note()}
      buttons={
        mayDecide && !running && !isOverlap && <Remedies entry={entry} />
      }
    >
      {isOverlap && <OverlapChoice entry={entry} mayDecide={mayDecide} />}
    </CaseLayout>
  );
}

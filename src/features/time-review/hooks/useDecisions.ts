import type {
  LikelyFix,
  TimeEntryDetail,
} from '../../../../core/contract/time-review.contract';
import type {
  TimeClaim,
  TimeEntry,
} from '../../../../core/contract/timeclock.contract';
import {
  standardReasons,
  type StandardReason,
} from '../../../../core/rules/standard-reasons';
import { useLanguage } from '../../../i18n';
import { useEntryTexts } from '../../../i18n/texts/time-entry.texts';
import { timeReviewApi } from '../../../services/api/endpoints/time-review.api';
import { openScreen } from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { askReason } from '../../../shared/components/dialog';
import { joinDetails, toast } from '../../../shared/components/ui';
import { keptItsEnds } from '../entry-facts';
import { useEntryWords } from './useEntryWords';

interface Decisions {
  /** Without a reason, it gives the usual one. */
  apply: (fix: LikelyFix, reason?: string) => Promise<void>;
  askToAccept: (fix: LikelyFix) => void;
  askToDecline: (claim: TimeClaim) => void;
  askToVoid: () => void;
  askToReplaceRivals: () => void;
}

export function useMayDecide(): (entry: Pick<TimeEntry, 'userId'>) => boolean {
  const me = useMe();
  return ({ userId }) => me.isAdmin || userId !== me.id;
}

/** Each decision carries the version that was on screen, so it never lands on an entry that has changed since. */
export function useDecisions(entry: TimeEntry): Decisions {
  const t = useEntryTexts();
  const language = useLanguage();
  const words = useEntryWords();
  const { id, version, userName: name } = entry;
  const params = { id };
  const usual = (reason: StandardReason): string =>
    standardReasons[reason][language];

  function announce(decided: TimeEntryDetail, message?: string): void {
    toast(message ?? t(decided.status === 'void' ? 'voided' : 'approved'), {
      detail: joinDetails(
        name,
        words.times(decided, true),
        words.hours(decided),
      ),
      onPress: () => openScreen('TimeEntry', { entryId: id }),
    });
  }

  function send(fix: LikelyFix, reason?: string): Promise<TimeEntryDetail> {
    switch (fix.kind) {
      case 'approve':
        return timeReviewApi.approve({ params, body: { version, reason } });
      case 'void': {
        const cause = entry.flags.includes('overlap') ? 'overlap' : 'future';
        return timeReviewApi.void({
          params,
          body: { version, reason: reason ?? usual(cause) },
        });
      }
      case 'correct':
        return timeReviewApi.correct({
          params,
          body: {
            version,
            start: fix.start,
            end: fix.end,
            approve: true,
            asAdjustment: true,
            reason: reason ?? usual(fix.basis),
          },
        });
    }
  }

  const apply: Decisions['apply'] = async (fix, reason) => {
    const decided = await send(fix, reason);
    if (fix.kind === 'correct' && keptItsEnds(decided, fix)) {
      toast(t('addedAsAdjustment'), { detail: name });
    } else {
      announce(decided);
    }
  };

  return {
    apply,
    askToAccept: fix =>
      askReason({
        title: t('acceptClaim'),
        message: t('answerHint', { name }),
        label: t('answer'),
        confirmLabel: t('acceptClaim'),
        tone: 'green',
        action: answer => apply(fix, answer),
      }),
    askToDecline({ kind }) {
      const isDispute = kind === 'dispute';
      askReason({
        title: t('declineTitle'),
        message: t(isDispute ? 'declineDispute' : 'declineTime', { name }),
        label: t('answer'),
        confirmLabel: t('decline'),
        icon: 'message-alert-outline',
        action: async answer =>
          announce(
            await send({ kind: isDispute ? 'approve' : 'void' }, answer),
            t('declined'),
          ),
      });
    },
    askToVoid: () =>
      askReason({
        title: t('voidTitle'),
        message: t('voidMessage', { name }),
        confirmLabel: t('void'),
        icon: 'cancel',
        suggestions: [
          usual('duplicate'),
          usual('not_worked'),
          usual('mistake'),
        ],
        action: reason => apply({ kind: 'void' }, reason),
      }),
    askToReplaceRivals: () =>
      askReason({
        title: t('keepHeld'),
        message: t('keepHeldMessage', { name }),
        confirmLabel: t('keep'),
        tone: 'green',
        suggestions: [usual('overlap')],
        action: async reason =>
          announce(
            await timeReviewApi.approve({
              params,
              body: { version, reason, replaceOverlapping: true },
            }),
          ),
      }),
  };
}

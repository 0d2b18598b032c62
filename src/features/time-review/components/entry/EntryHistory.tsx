import type { ReactElement } from 'react';
import type {
  TimeAction,
  TimeEvent,
} from '../../../../../core/contract/time-review.contract';
import { reasonIn } from '../../../../../core/rules/standard-reasons';
import { useLanguage } from '../../../../i18n';
import { useEntryTexts } from '../../../../i18n/texts/time-entry.texts';
import { useFlagTexts } from '../../../../i18n/texts/time-flags.texts';
import { Section } from '../../../../shared/components/layout';
import {
  Card,
  Timeline,
  type TimelineStep,
} from '../../../../shared/components/ui';
import { useFormat } from '../../../../shared/hooks';
import { ChangeFacts } from '../../../timeclock';

const actionLooks: Record<TimeAction, Pick<TimelineStep, 'icon' | 'tone'>> = {
  clocked_in: { icon: 'login', tone: 'grey' },
  clocked_out: { icon: 'logout', tone: 'grey' },
  claimed: { icon: 'message-alert-outline', tone: 'amber' },
  added: { icon: 'plus', tone: 'blue' },
  corrected: { icon: 'pencil-outline', tone: 'blue' },
  approved: { icon: 'check', tone: 'green' },
  voided: { icon: 'cancel', tone: 'red' },
  travel_declined: { icon: 'car-off', tone: 'grey' },
};

interface EntryHistoryProps {
  history: readonly TimeEvent[];
}

export function EntryHistory({ history }: EntryHistoryProps): ReactElement {
  const t = useEntryTexts();
  const flagText = useFlagTexts();
  const format = useFormat();
  const language = useLanguage();
  const steps = history.map((event): TimelineStep => ({
    ...actionLooks[event.action],
    id: event.id,
    title: event.claimKind
      ? flagText(`claim_${event.claimKind}`)
      : t(`event_${event.action}`),
    who: event.actorName,
    when: format.dayTime(event.at),
    note: event.after ? (
      <ChangeFacts change={event} />
    ) : (
      event.reason && reasonIn(language, event.reason)
    ),
  }));
  return (
    <Section title={t('history')}>
      <Card>
        <Timeline steps={steps} />
      </Card>
    </Section>
  );
}

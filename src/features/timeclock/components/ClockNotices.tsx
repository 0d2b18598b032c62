import type { ReactElement } from 'react';
import type { ClockStanding } from '../../../../core/rules/clock/standing';
import { describeRefusal } from '../../../i18n';
import { useClockTexts } from '../../../i18n/texts/clock.texts';
import { openScreen } from '../../../services/navigation';
import { Button, Callout } from '../../../shared/components/ui';
import { useDebounced, useFormat } from '../../../shared/hooks';
import { useClockItems } from '../hooks/useClock';
import { openClaim } from '../open-claim';

interface ClockNoticesProps {
  standing: ClockStanding;
}

/** Time that will not be paid until someone acts. */
export function ClockNotices({
  standing: { open, last, forgotten, overstays },
}: ClockNoticesProps): ReactElement {
  const t = useClockTexts();
  const format = useFormat();
  const refusal = useClockItems().find(item => item.refusal)?.refusal;
  // A live refusal is shown by the button, and discarded at once.
  const refusalLingers = useDebounced(!!refusal);
  const held = [open, last].find(stint => stint?.held);
  const unended = forgotten ?? (overstays ? open : null);
  const doubt = forgotten ? 'forgotten' : 'overstay';
  return (
    <>
      {refusal && refusalLingers && (
        <Callout
          tone="red"
          title={t('refusedTitle')}
          message={describeRefusal(refusal)}
        >
          <Button
            variant="secondary"
            label={t('seeWhy')}
            onPress={() => openScreen('Outbox')}
          />
        </Callout>
      )}
      {unended && (
        <Callout
          tone="amber"
          icon="clock-alert-outline"
          title={t(`${doubt}Title`)}
          message={t(doubt, {
            site: unended.siteName,
            time: format.dayTime(unended.start),
          })}
        >
          <Button
            variant="secondary"
            label={t('claim_forgot_out')}
            onPress={() => openClaim('forgot_out', unended)}
          />
        </Callout>
      )}
      {held && (
        <Callout
          icon="account-clock-outline"
          title={t('heldTitle')}
          message={t('held', { site: held.siteName })}
        />
      )}
    </>
  );
}

import { useSyncExternalStore, type ReactElement } from 'react';
import type { ClockStanding } from '../../../../core/rules/clock/standing';
import { useCommonTexts } from '../../../i18n';
import { useClockTexts } from '../../../i18n/texts/clock.texts';
import { Column } from '../../../shared/components/layout';
import { Button } from '../../../shared/components/ui';
import { useDebounced } from '../../../shared/hooks';
import { endAttempt, punch, punchAttempt } from '../punch-flow';
import { DistanceLine } from './DistanceLine';
import { ObstacleDialog } from './ObstacleDialog';

const SPINNER_AFTER_MS = 200;
const CANCEL_AFTER_MS = 2_000;

export interface ClockButtonProps {
  standing: ClockStanding;
  /** May warn of unfinished work. False keeps the person clocked in. */
  beforeClockOut?: () => Promise<boolean>;
}

export function ClockButton({
  standing,
  beforeClockOut,
}: ClockButtonProps): ReactElement {
  const t = useClockTexts();
  const common = useCommonTexts();
  const attempt = useSyncExternalStore(
    punchAttempt.subscribe,
    punchAttempt.get,
  );
  const isLocating = attempt?.step === 'locating';
  const isPunched = attempt?.step === 'punched';
  // Usually a fix is at hand, and a spinner would only flash.
  const isWaiting = useDebounced(isLocating, SPINNER_AFTER_MS) && isLocating;
  const isSlow = useDebounced(isLocating, CANCEL_AFTER_MS) && isLocating;
  const next = standing.open ? 'out' : 'in';
  const type = isLocating || isPunched ? attempt.type : next;

  async function press(): Promise<void> {
    if (isLocating || isPunched) {
      return;
    }
    if (type === 'in' || !beforeClockOut || (await beforeClockOut())) {
      await punch(type);
    }
  }

  return (
    <Column gap="sm">
      {isSlow && (
        <Button variant="quiet" label={common('cancel')} onPress={endAttempt} />
      )}
      <DistanceLine standing={standing} />
      <Button
        large
        variant={type === 'in' ? 'green' : 'primary'}
        icon={isPunched ? 'check-bold' : type === 'in' ? 'login' : 'logout'}
        label={
          isWaiting
            ? t('locating')
            : t(isPunched ? `punched_${type}` : `clock_${type}`)
        }
        busy={isWaiting}
        onPress={press}
      />
      {attempt?.step === 'blocked' && (
        <ObstacleDialog
          type={attempt.type}
          obstacle={attempt.obstacle}
          standing={standing}
        />
      )}
    </Column>
  );
}

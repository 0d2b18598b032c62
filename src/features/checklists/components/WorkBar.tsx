import { memo, type ReactElement } from 'react';
import { useChecklistTexts } from '../../../i18n/texts/checklists.texts';
import { ActionBar } from '../../../shared/components/layout';
import { Button, Callout } from '../../../shared/components/ui';

interface WorkBarProps {
  isClockedIn: boolean;
  isAllDone: boolean;
  /** The area to go to, once the one on top is finished. */
  nextArea: string | undefined;
  canScan: boolean;
  onNext: () => void;
  onScan: () => void;
}

export const WorkBar = memo(function WorkBarView({
  isClockedIn,
  isAllDone,
  nextArea,
  canScan,
  onNext,
  onScan,
}: WorkBarProps): ReactElement {
  const t = useChecklistTexts();
  return (
    <ActionBar>
      {!isClockedIn && (
        <Callout tone="blue" icon="clock-outline" message={t('clockInFirst')} />
      )}
      {isClockedIn && nextArea !== undefined && (
        <Button
          variant="secondary"
          icon="arrow-right"
          label={t('next', { area: nextArea })}
          onPress={onNext}
        />
      )}
      {isClockedIn && isAllDone && (
        <Callout
          tone="green"
          icon="check-circle-outline"
          message={t('allDone')}
        />
      )}
      {isClockedIn && canScan && !isAllDone && (
        <Button large icon="qrcode-scan" label={t('scan')} onPress={onScan} />
      )}
    </ActionBar>
  );
});

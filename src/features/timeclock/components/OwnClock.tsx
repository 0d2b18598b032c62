import { useState, type ReactElement, type ReactNode } from 'react';
import type { ClockStanding } from '../../../../core/rules/clock/standing';
import { useClockTexts } from '../../../i18n/texts/clock.texts';
import { Column, Section } from '../../../shared/components/layout';
import { MenuRow, RowGroup } from '../../../shared/components/ui';
import { ClockButton, type ClockButtonProps } from './ClockButton';
import { ClockNotices } from './ClockNotices';
import { ShiftCard } from './ShiftCard';

function isAtWork({ open, due, forgotten }: ClockStanding): boolean {
  return !!open || !!forgotten || due.length > 0;
}

interface OwnClockProps extends ClockButtonProps {
  /** The work of the open entry. */
  children?: ReactNode;
}

/** A manager's own clock. It stays folded, and reads no location, until they need it. */
export function OwnClock({ children, ...button }: OwnClockProps): ReactElement {
  const t = useClockTexts();
  const { standing } = button;
  const [isUnfolded, setUnfolded] = useState(false);
  if (!isUnfolded && isAtWork(standing)) {
    setUnfolded(true);
  }
  if (!isUnfolded) {
    return (
      <RowGroup>
        <MenuRow
          icon="clock-outline"
          label={t('myClock')}
          detail={t('myClockHint')}
          onPress={() => setUnfolded(true)}
        />
      </RowGroup>
    );
  }
  return (
    <Section title={t('myClock')}>
      <Column>
        <ClockNotices standing={standing} />
        <ClockButton {...button} />
        {(standing.open ?? standing.shift) && (
          <ShiftCard standing={standing}>{children}</ShiftCard>
        )}
      </Column>
    </Section>
  );
}

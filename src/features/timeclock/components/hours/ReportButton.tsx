import type { ReactElement } from 'react';
import type { ClaimKind } from '../../../../../core/contract/timeclock.contract';
import { useClockTexts } from '../../../../i18n/texts/clock.texts';
import { useHoursTexts } from '../../../../i18n/texts/hours.texts';
import {
  chooseOne,
  type MenuChoice,
} from '../../../../shared/components/dialog';
import { Button, type IconName } from '../../../../shared/components/ui';
import { useClock } from '../../hooks/useClock';
import { openClaim } from '../../open-claim';

const icons: Record<ClaimKind, IconName> = {
  forgot_out: 'clock-alert-outline',
  no_location: 'crosshairs-off',
  not_punched: 'clock-plus-outline',
  dispute: 'flag-outline',
};

export function ReportButton(): ReactElement {
  const t = useHoursTexts();
  const clock = useClockTexts();
  const standing = useClock();
  const unended = standing?.forgotten ?? standing?.open;

  async function report(): Promise<void> {
    const choice = (value: ClaimKind): MenuChoice<ClaimKind> => ({
      value,
      icon: icons[value],
      label: clock(`claim_${value}`),
    });
    const kind = await chooseOne({
      title: t('reportTitle'),
      message: t('pickEntry'),
      choices: [
        ...(unended ? [choice('forgot_out')] : []),
        choice('not_punched'),
        choice('no_location'),
      ],
    });
    if (kind) {
      openClaim(kind, kind === 'forgot_out' ? unended : null);
    }
  }

  return (
    <Button
      variant="secondary"
      icon={icons.dispute}
      label={t('report')}
      onPress={report}
    />
  );
}

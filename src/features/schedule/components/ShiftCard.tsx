import type { ReactElement } from 'react';
import type { Shift } from '../../../../core/contract/schedule.contract';
import { useScheduleTexts } from '../../../i18n/texts/schedule.texts';
import { RecordCard } from '../../../shared/components/list';
import { useFormat } from '../../../shared/hooks';
import {
  isOvernight,
  overnightLook,
  secondsOf,
  statusLooks,
} from '../shift-look';

interface ShiftCardProps {
  shift: Shift;
  /** For a card that stands under no heading of its day. */
  showsDay?: boolean;
  onPress?: () => void;
}

export function ShiftCard({
  shift,
  showsDay,
  onPress,
}: ShiftCardProps): ReactElement {
  const t = useScheduleTexts();
  const format = useFormat();
  const { tone, icon } = statusLooks[shift.status];
  return (
    <RecordCard
      {...{ icon, tone, onPress }}
      title={format.timeRange(shift.start, shift.end)}
      value={format.durationInWords(secondsOf(shift))}
      details={[showsDay && format.day(shift.start), shift.siteName]}
      status={{ label: t(`status_${shift.status}`), tone }}
      tags={
        isOvernight(shift, format)
          ? [{ label: t('overnight'), ...overnightLook }]
          : []
      }
    />
  );
}

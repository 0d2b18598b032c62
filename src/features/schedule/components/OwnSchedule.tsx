import { useState, type ComponentProps, type ReactElement } from 'react';
import type { WorkdayShift } from '../../../../core/contract/schedule.contract';
import { addDays } from '../../../../core/rules/dates';
import { useScheduleTexts } from '../../../i18n/texts/schedule.texts';
import { openScreen } from '../../../services/navigation';
import { usePushPermission } from '../../../services/push';
import { useMe } from '../../../services/session';
import { RecordList, rowsOf } from '../../../shared/components/list';
import { WeekStepper } from '../../../shared/components/pickers';
import { Button, Callout, SegmentedTabs } from '../../../shared/components/ui';
import { useFormat, useNow } from '../../../shared/hooks';
import { useMyShifts } from '../hooks/useMyShifts';
import { useShifts } from '../hooks/useShifts';
import { useShownWeek } from '../hooks/useShownWeek';
import { ShiftCard } from './ShiftCard';

interface TabbedProps {
  tabs: ReactElement;
}

function ShiftsByDay(
  list: ComponentProps<typeof RecordList<WorkdayShift>>,
): ReactElement {
  const format = useFormat();
  return (
    <RecordList
      {...list}
      groupOf={({ start }) => format.relativeDay(start)}
      renderItem={shift => (
        <ShiftCard
          shift={shift}
          onPress={() => openScreen('Site', { siteId: shift.siteId })}
        />
      )}
    />
  );
}

function ComingShifts({ tabs }: TabbedProps): ReactElement {
  const t = useScheduleTexts();
  const query = useMyShifts();
  const now = useNow();
  const { permission, request } = usePushPermission();
  const wantsReminders = useMe().notifications.shiftReminders;
  // The copy on the device may be days old.
  const shifts = rowsOf(query.data).filter(({ end }) => Date.parse(end) > now);
  return (
    <ShiftsByDay
      query={query}
      items={shifts}
      top={tabs}
      header={
        permission === 'unasked' &&
        wantsReminders &&
        shifts.length > 0 && (
          <Callout icon="bell-outline" title={t('remindersTitle')}>
            <Button
              variant="secondary"
              label={t('remindersAllow')}
              onPress={request}
            />
          </Callout>
        )
      }
      empty={{
        icon: 'calendar-blank-outline',
        title: t('noShiftsTitle'),
        hint: t('noShiftsHint'),
      }}
    />
  );
}

function ShiftsOfWeek({ tabs }: TabbedProps): ReactElement {
  const t = useScheduleTexts();
  const [from, setWeek] = useShownWeek();
  return (
    <ShiftsByDay
      query={useShifts({ from, to: addDays(from, 6) })}
      top={
        <>
          {tabs}
          <WeekStepper value={from} onChange={setWeek} />
        </>
      }
      empty={{
        icon: 'calendar-blank-outline',
        title: t('emptyWeekTitle'),
        hint: t('emptyWeekHint'),
      }}
    />
  );
}

export function OwnSchedule(): ReactElement {
  const t = useScheduleTexts();
  const [view, setView] = useState<'comingUp' | 'byWeek'>('comingUp');
  const Shifts = view === 'comingUp' ? ComingShifts : ShiftsOfWeek;
  const tabs = (['comingUp', 'byWeek'] as const).map(value => ({
    value,
    label: t(value),
  }));
  return (
    <Shifts
      tabs={<SegmentedTabs tabs={tabs} value={view} onChange={setView} />}
    />
  );
}

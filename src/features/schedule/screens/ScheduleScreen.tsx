import type { ReactElement } from 'react';
import { useMe } from '../../../services/session';
import { OwnSchedule } from '../components/OwnSchedule';
import { WeekGrid } from '../components/WeekGrid';

export function ScheduleScreen(): ReactElement {
  return useMe().role === 'manager' ? <WeekGrid /> : <OwnSchedule />;
}

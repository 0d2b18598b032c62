import { scheduleTitle } from '../../i18n/texts/schedule-titles.texts';
import type { FeatureDescription } from '../../services/navigation';
import { ShiftReminders } from './components/ShiftReminders';

declare global {
  interface AppScreens {
    Schedule: { week?: string } | undefined;
    Shift: { shiftId: string };
    NewShift: { userId?: string; siteId?: string; date?: string } | undefined;
    EditShift: { shiftId: string };
    CoverShift: { shiftId: string };
    HandOverShifts: { userId: string };
  }
}

export const scheduleFeature: FeatureDescription = {
  Background: ShiftReminders,
  screens: [
    {
      name: 'Schedule',
      path: 'schedule',
      access: 'employee',
      title: () => scheduleTitle('schedule'),
      load: async () =>
        (await import('./screens/ScheduleScreen')).ScheduleScreen,
    },
    {
      name: 'NewShift',
      path: 'shifts/new',
      access: 'manager',
      tab: 'Schedule',
      title: () => scheduleTitle('addShift'),
      load: async () =>
        (await import('./screens/ShiftFormScreens')).NewShiftScreen,
    },
    {
      name: 'Shift',
      path: 'shifts/:shiftId',
      access: 'employee',
      tab: 'Schedule',
      title: () => scheduleTitle('shift'),
      load: async () => (await import('./screens/ShiftScreen')).ShiftScreen,
    },
    {
      name: 'EditShift',
      path: 'shifts/:shiftId/edit',
      access: 'manager',
      tab: 'Schedule',
      title: () => scheduleTitle('editShift'),
      load: async () =>
        (await import('./screens/ShiftFormScreens')).EditShiftScreen,
    },
    {
      name: 'CoverShift',
      path: 'shifts/:shiftId/cover',
      access: 'manager',
      tab: 'Today',
      title: () => scheduleTitle('cover'),
      load: async () => (await import('./screens/CoverScreen')).CoverScreen,
    },
    {
      name: 'HandOverShifts',
      path: 'people/:userId/hand-over',
      access: 'manager',
      title: () => scheduleTitle('handOver'),
      load: async () =>
        (await import('./screens/HandOverScreen')).HandOverScreen,
    },
  ],
};

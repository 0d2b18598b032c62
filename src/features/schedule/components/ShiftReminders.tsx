import type { ReactElement } from 'react';
import { useMe } from '../../../services/session';
import { useShiftReminders } from '../hooks/useShiftReminders';

function EmployeeReminders(): null {
  useShiftReminders();
  return null;
}

export function ShiftReminders(): ReactElement | null {
  return useMe().role === 'client' ? null : <EmployeeReminders />;
}

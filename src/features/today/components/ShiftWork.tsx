import type { ReactElement } from 'react';
import type { ClockStanding } from '../../../../core/rules/clock/standing';
import { ChecklistCard } from '../../checklists';

interface ShiftWorkProps {
  open: NonNullable<ClockStanding['open']>;
}

/** What Today shows to anyone who is clocked in. */
export function ShiftWork({ open }: ShiftWorkProps): ReactElement {
  return <>{!!open.shiftId && <ChecklistCard shiftId={open.shiftId} />}</>;
}

import type { ReactElement } from 'react';
import type { ClockStanding } from '../../../../core/rules/clock/standing';
import { ChecklistCard } from '../../checklists';
import { SiteNotices } from '../../messages';
import { LogServiceCard } from '../../service-logs';

interface ShiftWorkProps {
  open: NonNullable<ClockStanding['open']>;
}

/** What Today shows to anyone who is clocked in. */
export function ShiftWork({ open }: ShiftWorkProps): ReactElement {
  return (
    <>
      <SiteNotices siteId={open.siteId} />
      {!!open.shiftId && <ChecklistCard shiftId={open.shiftId} />}
      <LogServiceCard siteId={open.siteId} since={open.start} />
    </>
  );
}

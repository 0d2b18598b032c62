import type { ReactElement } from 'react';
import { Page } from '../../../shared/components/layout';
import { NotLoaded } from '../../../shared/components/list';
import {
  ClockButton,
  ClockHero,
  ClockNotices,
  LaterShifts,
  ShiftCard,
  SiteInstructions,
  useClock,
  useClockQuery,
} from '../../timeclock';

export function CleanerToday(): ReactElement {
  const query = useClockQuery();
  const standing = useClock();
  return (
    <Page
      hero={<ClockHero standing={standing} />}
      footer={standing && <ClockButton standing={standing} />}
      onRefresh={query.refetch}
    >
      {standing ? (
        <>
          <ClockNotices standing={standing} />
          <ShiftCard standing={standing} />
          <SiteInstructions standing={standing} />
          <LaterShifts standing={standing} />
        </>
      ) : (
        <NotLoaded query={query} rows={2} />
      )}
    </Page>
  );
}

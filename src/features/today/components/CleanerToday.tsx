import { memo, useDeferredValue, type ReactElement } from 'react';
import type { ClockStanding } from '../../../../core/rules/clock/standing';
import { Page } from '../../../shared/components/layout';
import { NotLoaded } from '../../../shared/components/list';
import { mayClockOut } from '../../checklists';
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
import { ShiftWork } from './ShiftWork';

interface ShiftDetailsProps {
  standing: ClockStanding;
}

const Greeting = memo(ClockHero);

const ShiftDetails = memo(function ShiftDetailsView({
  standing,
}: ShiftDetailsProps): ReactElement {
  return (
    <>
      <ClockNotices standing={standing} />
      {standing.open && <ShiftWork open={standing.open} />}
      <ShiftCard standing={standing} />
      <SiteInstructions standing={standing} />
      <LaterShifts standing={standing} />
    </>
  );
});

function LiveClockButton(): ReactElement | undefined {
  const standing = useClock();
  return (
    standing && (
      <ClockButton
        standing={standing}
        beforeClockOut={() => mayClockOut(standing.open?.shiftId)}
      />
    )
  );
}

const ShiftPage = memo(function ShiftPageView({
  standing,
}: Partial<ShiftDetailsProps>): ReactElement {
  const query = useClockQuery();
  return (
    <Page
      hero={<Greeting standing={standing} />}
      footer={standing && <LiveClockButton />}
      onRefresh={query.refetch}
    >
      {standing ? (
        <ShiftDetails standing={standing} />
      ) : (
        <NotLoaded query={query} rows={2} />
      )}
    </Page>
  );
});

export function CleanerToday(): ReactElement {
  const standing = useClock();
  // On a slow phone the button answers a tap first, and the page follows.
  return <ShiftPage standing={useDeferredValue(standing) ?? standing} />;
}

import { lazy, Suspense, type ReactElement } from 'react';

// Today is in the first load, and needs these only once someone is clocked in.

const Card = lazy(async () => ({
  default: (await import('./components/ChecklistCard')).ChecklistCard,
}));

export function ChecklistCard({ shiftId }: { shiftId: string }): ReactElement {
  return (
    <Suspense>
      <Card shiftId={shiftId} />
    </Suspense>
  );
}

/** Lists what is still open before a clock-out. False means that the cleaner chose to stay. */
export async function mayClockOut(shiftId?: string | null): Promise<boolean> {
  if (!shiftId) {
    return true;
  }
  // A warning that cannot be loaded must not block the clock-out.
  return import('./open-items').then(
    ({ confirmOpenItems }) => confirmOpenItems(shiftId),
    () => true,
  );
}

import { timeReviewRoutes as routes } from '../../../core/contract/time-review.contract';
import { toIso } from '../../../core/rules/durations';
import { wallTimeOf } from '../../../core/rules/workdays';
import { DEMO_TIMEZONE } from '../demo-cast';
import type { DemoScript } from '../demo-stage';

/** The first week is approved and locked, and one adjustment to it is paid in the second. */
export const timeReviewDemo: DemoScript = async ({
  admin,
  cleaners,
  sites,
  at,
  localTime,
}) => {
  const dateOf = (days: number): string =>
    wallTimeOf(localTime(days, '12:00'), DEMO_TIMEZONE).date;
  const firstWeek = { from: dateOf(-14), to: dateOf(-8) };

  at(localTime(-6, '10:00'), async () => {
    for (const { entryId } of (
      await admin.call(routes.listTravelOffers, { query: firstWeek })
    ).items) {
      await admin.call(routes.decideTravel, {
        params: { id: entryId },
        body: { pay: true },
      });
    }
    await admin.call(routes.approveTimeEntries, {
      body: { filter: { ...firstWeek, from: dateOf(-15) } },
    });
    await admin.call(routes.lockPayPeriod, { body: firstWeek });
  });

  at(localTime(-4, '11:00'), () =>
    admin.call(routes.addTimeEntry, {
      body: {
        userId: cleaners.linh.id,
        siteId: sites.dental.id,
        start: toIso(localTime(-10, '14:00')),
        end: toIso(localTime(-10, '16:30')),
        reason: 'Emergency call-out after a leak, left off last week’s sheet.',
        asAdjustment: true,
        approve: true,
      },
    }),
  );
};

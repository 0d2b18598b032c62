import { limits } from '../../../../core/contract/limits';
import {
  timeReviewRoutes,
  type TravelOffer,
} from '../../../../core/contract/time-review.contract';
import {
  MOST_TRIPS_AT_ONCE,
  type LockReadiness,
} from '../../../../core/contract/timesheets.contract';
import type { PayRange } from '../../../../core/rules/hours/pay-ranges';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import { callApi } from '../../../services/api';
import { timesheetsApi } from '../../../services/api/endpoints/timesheets.api';
import { confirm } from '../../../shared/components/dialog';
import { useFormat } from '../../../shared/hooks';
import { useReportOutcome } from './useReportOutcome';

interface TravelDecisions {
  decide: (pay: boolean, offers: readonly TravelOffer[]) => Promise<void>;
  /** Asks first, and then takes every offer in the range, loaded or not. */
  decideAll: (pay: boolean, all: LockReadiness['travel']) => Promise<boolean>;
}

async function fetchAllOffers(
  range: PayRange,
  cursor?: string,
): Promise<TravelOffer[]> {
  const { items, nextCursor } = await callApi(
    timeReviewRoutes.listTravelOffers,
    {
      query: { ...range, cursor, limit: String(limits.largestPage) },
    },
  );
  return nextCursor
    ? [...items, ...(await fetchAllOffers(range, nextCursor))]
    : items;
}

export function useTravelDecisions(range: PayRange): TravelDecisions {
  const t = useTimesheetTexts();
  const format = useFormat();
  const report = useReportOutcome();

  async function decide(
    pay: boolean,
    offers: readonly TravelOffer[],
  ): Promise<void> {
    const ids = offers.map(({ entryId }) => entryId);
    const outcomes = [];
    for (let at = 0; at < ids.length; at += MOST_TRIPS_AT_ONCE) {
      const entryIds = ids.slice(at, at + MOST_TRIPS_AT_ONCE);
      outcomes.push(
        await timesheetsApi.decideTravel({ body: { pay, entryIds } }),
      );
    }
    const count = outcomes.reduce((sum, { decided }) => sum + decided, 0);
    report(
      t(pay ? 'tripsPaid' : 'tripsDeclined', { count }),
      outcomes.flatMap(({ skipped }) => skipped),
    );
  }

  return {
    decide,
    decideAll: (pay, { count, seconds }) =>
      confirm({
        icon: 'car-outline',
        tone: pay ? 'green' : 'red',
        title: t(pay ? 'payTrips' : 'declineTrips', { count }),
        message: pay
          ? t('payTripsMessage', { hours: format.durationInWords(seconds) })
          : t('declineTripsMessage'),
        confirmLabel: t(pay ? 'pay' : 'decline'),
        action: async () => decide(pay, await fetchAllOffers(range)),
      }),
  };
}

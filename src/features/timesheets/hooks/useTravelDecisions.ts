import type { TravelOffer } from '../../../../core/contract/time-review.contract';
import type { LockReadiness } from '../../../../core/contract/timesheets.contract';
import type { PayRange } from '../../../../core/rules/hours/pay-ranges';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import { timesheetsApi } from '../../../services/api/endpoints/timesheets.api';
import { confirm } from '../../../shared/components/dialog';
import { useFormat } from '../../../shared/hooks';
import { useReportOutcome } from './useReportOutcome';

interface TravelDecisions {
  decide: (pay: boolean, offers: readonly TravelOffer[]) => Promise<void>;
  /** Asks first, and then takes every offer in the range, loaded or not. */
  decideAll: (pay: boolean, all: LockReadiness['travel']) => Promise<boolean>;
}

export function useTravelDecisions(range: PayRange): TravelDecisions {
  const t = useTimesheetTexts();
  const format = useFormat();
  const report = useReportOutcome();

  async function decide(
    pay: boolean,
    offers?: readonly TravelOffer[],
  ): Promise<void> {
    const entryIds = offers?.map(({ entryId }) => entryId);
    const { decided, skipped } = await timesheetsApi.decideTravel({
      body: { ...range, pay, entryIds },
    });
    report(t(pay ? 'tripsPaid' : 'tripsDeclined', { count: decided }), skipped);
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
        action: () => decide(pay),
      }),
  };
}

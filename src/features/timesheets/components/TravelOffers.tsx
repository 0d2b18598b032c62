import type { ReactElement } from 'react';
import type { TravelOffer } from '../../../../core/contract/time-review.contract';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import { Row } from '../../../shared/components/layout';
import { RecordList } from '../../../shared/components/list';
import { AppText, Button } from '../../../shared/components/ui';
import { useAction, useFormat, useIsWide } from '../../../shared/hooks';
import { useReadiness, useTravelOffers } from '../hooks/useTimesheets';
import { useTravelDecisions } from '../hooks/useTravelDecisions';
import type { RangeProps, ViewProps } from './WithRange';

interface OfferButtonsProps extends RangeProps {
  offer: TravelOffer;
}

function OfferButtons({ offer, range }: OfferButtonsProps): ReactElement {
  const t = useTimesheetTexts();
  const what = `${offer.userName}, ${useFormat().dayTime(offer.start)}`;
  const { decide } = useTravelDecisions(range);
  const [run, isBusy] = useAction((pay: boolean) => decide(pay, [offer]));
  const grow = !useIsWide();
  return (
    <>
      <Button
        variant="quiet"
        grow={grow}
        label={t('decline')}
        spokenLabel={t('declineFor', { what })}
        disabled={isBusy}
        onPress={() => run(false)}
      />
      <Button
        variant="secondary"
        icon="check"
        grow={grow}
        label={t('pay')}
        spokenLabel={t('payFor', { what })}
        disabled={isBusy}
        onPress={() => run(true)}
      />
    </>
  );
}

export function TravelOffers({ range, top, footer }: ViewProps): ReactElement {
  const t = useTimesheetTexts();
  const format = useFormat();
  const all = useReadiness(range).data?.travel;
  const { decide, decideAll } = useTravelDecisions(range);
  const when = ({ start, end }: TravelOffer): string =>
    `${format.day(start)}, ${format.timeRange(start, end)}`;
  const route = (offer: TravelOffer): string =>
    t('fromTo', { from: offer.fromSiteName, to: offer.toSiteName });
  const buttonsOf = (offer: TravelOffer): ReactElement => (
    <Row>
      <OfferButtons {...{ offer, range }} />
    </Row>
  );
  return (
    <RecordList
      top={top}
      query={useTravelOffers(range)}
      keyOf={({ entryId }) => entryId}
      header={
        !!all?.count && (
          <AppText variant="detail" ink="secondary">
            {t('travelHint')}
          </AppText>
        )
      }
      countLabel={count => t('trips', { count })}
      bulk={{
        label: count => t('payTrips', { count }),
        onPress: offers => decide(true, offers),
      }}
      card={offer => ({
        title: offer.userName,
        value: format.durationInWords(offer.seconds),
        details: [route(offer), when(offer)],
        actions: <OfferButtons {...{ offer, range }} />,
      })}
      columns={[
        { title: t('employee'), flex: 2, cell: offer => offer.userName },
        { title: t('when'), flex: 3, cell: when },
        { title: t('route'), flex: 3, cell: route },
        {
          title: t('gap'),
          width: 88,
          align: 'right',
          cell: offer => format.durationInWords(offer.seconds),
        },
        {
          title: '',
          width: 250,
          align: 'right',
          interactive: true,
          cell: buttonsOf,
        },
      ]}
      footer={
        all?.count ? (
          <Row>
            <Button
              variant="secondary"
              grow
              label={t('declineAll')}
              onPress={() => decideAll(false, all)}
            />
            <Button
              variant="green"
              icon="check-all"
              grow
              label={t('payAll')}
              onPress={() => decideAll(true, all)}
            />
          </Row>
        ) : (
          footer
        )
      }
      empty={{
        icon: 'car-outline',
        title: t('noTravel'),
        hint: t('travelHint'),
      }}
    />
  );
}

import type { ReactElement } from 'react';
import { RATE_PLACES, type Bid } from '../../../../core/contract/bids.contract';
import {
  monthlyPriceOf,
  sqftPerMonth,
  WEEKS_PER_MONTH,
} from '../../../../core/rules/bids';
import { numberOrNull } from '../../../../core/rules/typed-input';
import { useBidTexts } from '../../../i18n/texts/bids.texts';
import { useScreenParams } from '../../../services/navigation';
import {
  FormGroup,
  FormPage,
  TextField,
  TotalLine,
} from '../../../shared/components/form';
import { Loaded } from '../../../shared/components/list';
import { Divider, Fact } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { AreaLines } from '../components/AreaLines';
import { useBidForm, type BidValues } from '../hooks/useBidForm';
import { useBid, useProspect, useWalkthrough } from '../hooks/useBids';

type BidFormProps = BidValues &
  Pick<Bid, 'prospectId' | 'areas'> & { id?: string };

function BidForm({
  id,
  prospectId,
  walkthroughId,
  areas,
  ratePerSqft,
}: BidFormProps): ReactElement {
  const t = useBidTexts();
  const f = useFormat();
  const prospect = useProspect(prospectId).data;
  const form = useBidForm({ walkthroughId, ratePerSqft }, id);
  const rate = numberOrNull(form.watch('ratePerSqft'), RATE_PLACES) ?? 0;
  const price =
    rate > 0 && Number.isFinite(rate)
      ? f.money(monthlyPriceOf(areas, rate))
      : '—';
  return (
    <FormPage
      form={form}
      submitLabel={t('saveBid')}
      summary={<TotalLine label={t('monthlyPrice')} value={price} />}
    >
      <FormGroup title={prospect?.name ?? t('rate')}>
        <TextField
          autoFocus
          form={form}
          name="ratePerSqft"
          kind="decimal"
          prefix="$"
          label={t('rate')}
        />
      </FormGroup>
      <FormGroup title={t('summary')}>
        <AreaLines areas={areas} />
        <Divider />
        <Fact
          label={t('sqftPerMonth', { weeks: WEEKS_PER_MONTH })}
          value={f.quantity(sqftPerMonth(areas))}
        />
      </FormGroup>
    </FormPage>
  );
}

export function QuickBidScreen(): ReactElement {
  const query = useWalkthrough(useScreenParams<'QuickBid'>().walkthroughId);
  return (
    <Loaded query={query}>
      {({ id, prospectId, areas }) => (
        <BidForm
          prospectId={prospectId}
          walkthroughId={id}
          areas={areas}
          ratePerSqft=""
        />
      )}
    </Loaded>
  );
}

export function EditBidScreen(): ReactElement {
  const query = useBid(useScreenParams<'EditBid'>().bidId);
  return <Loaded query={query}>{bid => <BidForm {...bid} />}</Loaded>;
}

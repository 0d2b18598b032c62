import type {
  RequestStatus,
  SupplyRequest,
} from '../../../../core/contract/supplies.contract';
import { useInventoryTexts } from '../../../i18n/texts/inventory.texts';
import { useMe } from '../../../services/session';
import type { RecordCardProps } from '../../../shared/components/list';
import type { StatusTagProps } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import type { Tone } from '../../../theme';
import { useAmountWords } from './useAmountWords';

const statusTones: Record<RequestStatus | 'delivered', Tone> = {
  pending: 'amber',
  approved: 'green',
  rejected: 'red',
  ordered: 'blue',
  delivered: 'grey',
};

export function useRequestLook(): (
  request: SupplyRequest,
) => RecordCardProps & { status: StatusTagProps } {
  const t = useInventoryTexts();
  const f = useFormat();
  const amount = useAmountWords();
  const me = useMe();
  return request => {
    const stage = request.delivered ? 'delivered' : request.status;
    const tone = statusTones[stage];
    return {
      icon: 'spray-bottle',
      tone,
      title: request.itemName,
      value: amount(request.qty, request.unit),
      details: [
        request.siteName,
        request.requestedBy !== me.id && request.requestedByName,
        f.relativeDay(request.requestedAt),
        request.reason,
      ],
      status: { label: t(`status_${stage}`), tone },
    };
  };
}

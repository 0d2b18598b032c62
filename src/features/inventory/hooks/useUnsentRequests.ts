import type { SupplyRequest } from '../../../../core/contract/supplies.contract';
import { describeRefusal } from '../../../i18n';
import { useInventoryTexts } from '../../../i18n/texts/inventory.texts';
import { requestWrites } from '../../../services/api/endpoints/supplies.api';
import { openScreen } from '../../../services/navigation';
import type { RecordCardProps } from '../../../shared/components/list';
import { useAmountWords } from './useAmountWords';

/** Cards for the requests that are still on this device, newest first. */
export function useUnsentRequests(
  listed: readonly SupplyRequest[],
): (RecordCardProps & { id: string })[] {
  const t = useInventoryTexts();
  const amount = useAmountWords();
  return requestWrites
    .useItems()
    .filter(item => !listed.some(({ id }) => id === item.id))
    .reverse()
    .map(({ id, body, display, refusal }) => {
      const tone = refusal ? 'red' : 'amber';
      return {
        id,
        tone,
        icon: refusal ? 'alert-circle-outline' : 'cloud-off-outline',
        title: display.title,
        value: amount(body.qty, display.unit),
        details: [display.siteName, refusal && describeRefusal(refusal)],
        status: {
          label: t(refusal ? 'status_refused' : 'status_waiting'),
          tone,
        },
        onPress: () => openScreen('Outbox'),
      };
    });
}

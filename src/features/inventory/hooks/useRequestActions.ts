import {
  mayChangeRequest,
  type SupplyRequest,
} from '../../../../core/contract/supplies.contract';
import { useInventoryTitles } from '../../../i18n/texts/inventory-titles.texts';
import { useInventoryTexts } from '../../../i18n/texts/inventory.texts';
import { inventoryApi } from '../../../services/api/endpoints/inventory.api';
import { suppliesApi } from '../../../services/api/endpoints/supplies.api';
import { openScreen } from '../../../services/navigation';
import { useMe } from '../../../services/session';
import {
  askReason,
  chooseOne,
  confirm,
} from '../../../shared/components/dialog';
import { toast, toastRefusal } from '../../../shared/components/ui';

type Act = (request: SupplyRequest) => Promise<unknown>;
type ActOnSeveral = (requests: SupplyRequest[]) => Promise<unknown>;

interface RequestActions {
  approve: Act;
  reject: Act;
  approveSeveral: ActOnSeveral;
  merge: ActOnSeveral;
  /** Offers what this person may still do with the request. */
  open: Act;
}

function naming(requests: SupplyRequest[]): { body: { requestIds: string[] } } {
  return { body: { requestIds: requests.map(({ id }) => id) } };
}

export function useRequestActions(): RequestActions {
  const t = useInventoryTexts();
  const titles = useInventoryTitles();
  const isManager = useMe().role === 'manager';

  const actions = {
    approve: request =>
      suppliesApi
        .approve(naming([request]))
        .then(
          () => toast(t('status_approved'), { detail: request.itemName }),
          toastRefusal,
        ),
    reject: ({ id, itemName, requestedByName }) =>
      askReason({
        optional: true,
        title: t('rejectThis', { name: itemName }),
        message: t('rejectHint', { name: requestedByName }),
        confirmLabel: t('reject'),
        action: reason =>
          suppliesApi.reject({ params: { id }, body: { reason } }),
      }),
    edit: async ({ id }) => openScreen('EditSupplyRequest', { requestId: id }),
    withdraw: ({ id }) =>
      confirm({
        title: t('withdraw'),
        message: t('withdrawHint'),
        confirmLabel: t('withdraw'),
        action: () => suppliesApi.removeRequest({ params: { id } }),
      }),
  } satisfies Record<string, Act>;

  async function offerChanges(request: SupplyRequest): Promise<void> {
    const answers = [
      {
        value: 'approve',
        label: t('approve'),
        icon: 'check',
        tone: 'green',
        gives: 'approved',
      },
      { value: 'reject', label: t('reject'), icon: 'close', gives: 'rejected' },
    ] as const;
    const chosen = await chooseOne({
      title: request.itemName,
      message: request.siteName,
      choices: [
        ...answers.filter(({ gives }) => isManager && gives !== request.status),
        {
          value: 'edit',
          label: titles('editRequest'),
          icon: 'pencil-outline',
          tone: 'blue',
        },
        {
          value: 'withdraw',
          label: t('withdraw'),
          icon: 'trash-can-outline',
          tone: 'red',
        },
      ],
    });
    if (chosen) {
      await actions[chosen](request);
    }
  }

  return {
    ...actions,
    approveSeveral: requests =>
      confirm({
        tone: 'green',
        icon: 'check-all',
        title: t('approveSeveral', { count: requests.length }),
        message: t('approvedHint'),
        confirmLabel: t('approve'),
        action: () => suppliesApi.approve(naming(requests)),
      }),
    merge: async requests => {
      const { id } = await inventoryApi.createOrder(naming(requests));
      openScreen('SupplyOrder', { orderId: id });
    },
    open: async request => {
      if (mayChangeRequest(request.status, isManager)) {
        await offerChanges(request);
      } else if (isManager && request.orderId) {
        openScreen('SupplyOrder', { orderId: request.orderId });
      }
    },
  };
}

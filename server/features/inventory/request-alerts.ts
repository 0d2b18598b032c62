import { fromThousandths } from '../../../core/rules/stock';
import { unitFor } from '../../../core/rules/supply-units';
import { managers, markChanged } from '../../services/events/audience';
import type { Caller } from '../../services/work';
import { alertPeople, selectUsers } from '../people';
import type { RequestRow } from './inventory.tables';
import type { NamedRequest } from './requests.queries';

const titles = {
  approved: {
    en: 'Your supply request was approved',
    es: 'Se aprobó tu solicitud de insumos',
  },
  rejected: {
    en: 'Your supply request was rejected',
    es: 'Se rechazó tu solicitud de insumos',
  },
};

export type Answer = keyof typeof titles;

function authorsOf(
  requests: readonly Pick<RequestRow, 'requestedBy'>[],
): string[] {
  return [...new Set(requests.map(({ requestedBy }) => requestedBy))];
}

/** Refreshes the managers' screens, and those of whoever made these requests. */
export function markInventoryChanged(
  caller: Caller,
  requests: readonly Pick<RequestRow, 'requestedBy'>[] = [],
): void {
  const userIds = authorsOf(requests);
  markChanged(caller, { ...managers, userIds }, 'inventory');
}

export async function tellAnswer(
  caller: Caller,
  requests: readonly NamedRequest[],
  answer: Answer,
  reason: string | null,
): Promise<void> {
  const authors = await selectUsers(caller, authorsOf(requests));
  const others = authors.filter(({ id }) => id !== caller.userId);
  const { en, es } = titles[answer];
  for (const request of requests) {
    const qty = fromThousandths(request.thousandths);
    const amount = `${qty} ${unitFor(qty, request.unit)}`;
    const body = [request.itemName, amount, request.siteName, reason]
      .filter(Boolean)
      .join(' · ');
    await alertPeople(
      caller,
      others.filter(({ id }) => id === request.requestedBy),
      {
        id: `supply-${request.id}-${answer}-${caller.now}`,
        kind: 'workUpdates',
        path: 'inventory',
        wording: { en: { title: en, body }, es: { title: es, body } },
        by: ['socket'],
      },
    );
  }
}

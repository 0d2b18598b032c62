import { queryOptions } from '@tanstack/react-query';
import { suppliesRoutes as routes } from '../../../../core/contract/supplies.contract';
import { keepOffline, queryClient } from '../../cache';
import { defineQueuedWrite } from '../../outbox';
import { pagedRead, read, write } from '../builders';
import { callApi } from '../calls';
import { readEveryPage } from '../every-page';

export const suppliesApi = {
  items: pagedRead('inventory', routes.listSupplyItems),
  createItem: write(routes.createSupplyItem, ['inventory']),
  editItem: write(routes.editSupplyItem, ['inventory']),
  requests: pagedRead('inventory', routes.listSupplyRequests, {
    keepOffline: true,
  }),
  request: read('inventory', routes.getSupplyRequest),
  editRequest: write(routes.editSupplyRequest, ['inventory']),
  removeRequest: write(routes.removeSupplyRequest, ['inventory']),
  approve: write(routes.approveSupplyRequests, ['inventory']),
  reject: write(routes.rejectSupplyRequest, ['inventory']),
};

/** Every current item, kept on the device so that one can be picked with no signal. */
export const catalogueQuery = queryOptions({
  queryKey: ['inventory', 'catalogue'],
  queryFn: () =>
    readEveryPage(query => callApi(routes.listSupplyItems, { query })),
});

keepOffline(catalogueQuery.queryKey);

export interface RequestDisplay {
  /** The item's name. */
  title: string;
  unit: string;
  siteName: string;
}

export const requestWrites = defineQueuedWrite<
  typeof routes.createSupplyRequest,
  RequestDisplay
>({
  kind: 'supplyRequest',
  route: routes.createSupplyRequest,
  topics: ['inventory'],
  // The network may go again before the list is next fetched.
  onSent: request =>
    queryClient.setQueryData(
      suppliesApi.requests({ query: {} }).queryKey,
      list =>
        list && {
          ...list,
          pages: list.pages.map((page, at) => ({
            ...page,
            items: [
              ...(at === 0 && !request.removed ? [request] : []),
              ...page.items.filter(({ id }) => id !== request.id),
            ],
          })),
        },
    ),
});

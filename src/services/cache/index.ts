import { dataLayer } from '../data-layer/data-layer';

export const { queryClient, keepOffline } = dataLayer.cache;
export const { invalidateTopics } = dataLayer;

import { dataLayer } from '../data-layer/data-layer';
import { createServerSubscription } from './subscription.service';

export type { SubscriptionService } from './subscription.service';

export const subscriptionService = createServerSubscription(dataLayer.session);

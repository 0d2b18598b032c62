import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { subscriptionService } from '../../../services/subscription';

/** A retry that finds the subscription active takes the gate away. */
export function useSubscriptionRetry(): UseMutationResult<
  unknown,
  Error,
  void
> {
  return useMutation({ mutationFn: () => subscriptionService.refresh() });
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { outboxText } from '../../../i18n/texts/outbox.texts';
import { network } from '../../../services/network';
import { outbox } from '../../../services/outbox';
import { toast } from '../../../shared/components/ui';

export function useSendNow(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      await network.check();
      if (network.isOffline()) {
        toast(outboxText('stillOffline'), { tone: 'amber' });
      } else {
        await outbox.sendNow();
      }
    },
  });
}

import { useMutation } from '@tanstack/react-query';
import type {
  Thread,
  ThreadMember,
} from '../../../../core/contract/threads.contract';
import { useCommonTexts } from '../../../i18n';
import { useThreadTexts } from '../../../i18n/texts/threads.texts';
import { messagesApi } from '../../../services/api/endpoints/messages.api';
import { openScreen } from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { confirm } from '../../../shared/components/dialog';
import { toastRefusal } from '../../../shared/components/ui';

interface ThreadSettings {
  isMuted: boolean;
  setMuted: (isMuted: boolean) => void;
  /** These two ask first. */
  remove: (member: ThreadMember) => void;
  leave: () => void;
}

export function useThreadSettings({ id, muted }: Thread): ThreadSettings {
  const t = useThreadTexts();
  const common = useCommonTexts();
  const me = useMe();
  const mute = useMutation({
    mutationFn: (isMuted: boolean) =>
      messagesApi.edit({ params: { id }, body: { muted: isMuted } }),
    scope: { id: `mute ${id}` },
    onError: toastRefusal,
  });
  const unseat = (userId: string): Promise<void> =>
    messagesApi.removeMember({ params: { id, userId } });

  return {
    isMuted: mute.isPending ? mute.variables : muted,
    setMuted: mute.mutate,
    remove: member =>
      confirm({
        title: t('removeTitle', { name: member.name }),
        message: t('removeMessage'),
        icon: 'account-minus-outline',
        confirmLabel: common('remove'),
        action: () => unseat(member.id),
      }),
    async leave() {
      const hasLeft = await confirm({
        title: t('leaveTitle'),
        message: t('leaveMessage'),
        icon: 'exit-to-app',
        confirmLabel: t('leaveConfirm'),
        action: () => unseat(me.id),
      });
      if (hasLeft) {
        openScreen('Messages', { threadId: undefined });
      }
    },
  };
}

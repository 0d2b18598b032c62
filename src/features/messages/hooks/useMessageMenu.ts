import {
  mayDelete,
  mayEdit,
  previewOf,
  wordingOf,
} from '../../../../core/rules/messages';
import { useCommonTexts } from '../../../i18n';
import { useConversationTexts } from '../../../i18n/texts/conversation.texts';
import { copyText } from '../../../services/files';
import { deleteMessage, type ShownMessage } from '../../../services/messages';
import { openPath } from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { chooseOne, confirm } from '../../../shared/components/dialog';
import { toast, type IconName } from '../../../shared/components/ui';
import { useAction } from '../../../shared/hooks';
import { useReader } from './useReader';

type Handler = (message: ShownMessage) => void;

interface MenuHandlers {
  /** Left out where nothing can be sent. */
  onReply?: Handler;
  onEdit: Handler;
  onInfo: Handler;
}

interface Option {
  isOffered: boolean;
  label: string;
  icon: IconName;
  run?(message: ShownMessage): unknown;
}

/** Offers what can be done with a message, and does what is chosen. */
export function useMessageMenu({
  onReply,
  onEdit,
  onInfo,
}: MenuHandlers): Handler {
  const t = useConversationTexts();
  const common = useCommonTexts();
  const me = useMe();
  const reader = useReader();

  function optionsFor(message: ShownMessage): Option[] {
    const isSent = message.delivery === 'sent';
    const words = wordingOf(message, reader);
    return [
      {
        isOffered:
          isSent && me.role === 'manager' && message.senderRole === 'client',
        label: t('toNextShift'),
        icon: 'clipboard-plus-outline',
        run: ({ id }) => openPath(`complaints/${id}`),
      },
      {
        isOffered: isSent && !!onReply,
        label: t('reply'),
        icon: 'reply-outline',
        run: onReply,
      },
      {
        isOffered: words !== '',
        label: t('copy'),
        icon: 'content-copy',
        run: () => copyText(words).then(() => toast(t('copied'))),
      },
      {
        isOffered: isSent && message.senderId === me.id,
        label: t('info'),
        icon: 'check-all',
        run: onInfo,
      },
      {
        isOffered: isSent && mayEdit(message, me.id, Date.now()),
        label: common('edit'),
        icon: 'pencil-outline',
        run: onEdit,
      },
      {
        isOffered: isSent && mayDelete(message, me.id, Date.now()),
        label: common('delete'),
        icon: 'trash-can-outline',
        run: ({ id }) =>
          confirm({
            title: t('deleteTitle'),
            message: t('deleteMessage'),
            icon: 'trash-can-outline',
            confirmLabel: common('delete'),
            action: () => deleteMessage(id),
          }),
      },
    ];
  }

  const [openMenu] = useAction(async (message: ShownMessage) => {
    const options = optionsFor(message).filter(({ isOffered }) => isOffered);
    const chosen = await chooseOne({
      title: message.senderName,
      message: previewOf(message, reader),
      choices: options.map(({ label, icon }) => ({
        value: label,
        label,
        icon,
      })),
    });
    await options.find(({ label }) => label === chosen)?.run?.(message);
  });
  return openMenu;
}

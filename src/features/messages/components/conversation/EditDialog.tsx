import type { ReactElement } from 'react';
import {
  messagesRoutes,
  type Message,
} from '../../../../../core/contract/messages.contract';
import { useCommonTexts } from '../../../../i18n';
import { useConversationTexts } from '../../../../i18n/texts/conversation.texts';
import { editMessage } from '../../../../services/messages';
import { Dialog } from '../../../../shared/components/dialog';
import {
  SubmitButton,
  TextField,
  useRouteForm,
} from '../../../../shared/components/form';

interface EditDialogProps {
  message: Message;
  onClose: () => void;
}

export function EditDialog({
  message: { id, text, notice },
  onClose,
}: EditDialogProps): ReactElement {
  const t = useConversationTexts();
  const common = useCommonTexts();
  const form = useRouteForm({
    schema: messagesRoutes.editMessage.body,
    values: { text, spanishText: notice?.spanishText ?? '' },
    onSubmit: body => editMessage(id, body),
    onSaved: onClose,
  });
  return (
    <Dialog
      holdsInput
      title={t('editTitle')}
      message={notice?.asksAcknowledgement ? t('editAsksAgain') : undefined}
      onClose={onClose}
      footer={<SubmitButton form={form} label={common('save')} />}
    >
      <TextField
        autoFocus
        form={form}
        name="text"
        kind="multiline"
        label={t('message')}
      />
      {notice && (
        <TextField
          optional
          form={form}
          name="spanishText"
          kind="multiline"
          label={t('spanishWording')}
        />
      )}
    </Dialog>
  );
}

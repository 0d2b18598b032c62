import { useState, type ReactElement } from 'react';
import type { ServiceType } from '../../../../core/contract/service-logs.contract';
import { useCommonTexts } from '../../../i18n';
import { useLogTexts } from '../../../i18n/texts/service-logs.texts';
import { Dialog } from '../../../shared/components/dialog';
import { SubmitButton, TextField } from '../../../shared/components/form';
import { RecordList } from '../../../shared/components/list';
import { Button } from '../../../shared/components/ui';
import {
  useRemoveType,
  useServiceTypes,
  useTypeForm,
} from '../hooks/useServiceTypes';

interface TypeDialogProps {
  type?: ServiceType;
  onClose: () => void;
}

function TypeDialog({ type, onClose }: TypeDialogProps): ReactElement {
  const t = useLogTexts();
  const common = useCommonTexts();
  const form = useTypeForm(type, onClose);
  const remove = useRemoveType();
  return (
    <Dialog
      holdsInput
      title={t(type ? 'editType' : 'addType')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={common('save')} />}
    >
      <TextField form={form} name="name" label={t('name')} />
      <TextField optional form={form} name="nameEs" label={t('nameEs')} />
      {type && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={common('remove')}
          onPress={() => {
            onClose();
            remove(type);
          }}
        />
      )}
    </Dialog>
  );
}

export function TypesScreen(): ReactElement {
  const t = useLogTexts();
  const query = useServiceTypes();
  const [editing, setEditing] = useState<{ type?: ServiceType }>();
  return (
    <>
      <RecordList
        query={query}
        action={{
          label: t('addType'),
          icon: 'plus',
          onPress: () => setEditing({}),
        }}
        empty={{
          icon: 'tag-multiple-outline',
          title: t('noTypes'),
          hint: t('noTypesHint'),
        }}
        card={({ name, nameEs }: ServiceType) => ({
          icon: 'tag-outline',
          tone: 'blue',
          title: name,
          details: [nameEs],
        })}
        onOpen={type => setEditing({ type })}
      />
      {editing && (
        <TypeDialog {...editing} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}

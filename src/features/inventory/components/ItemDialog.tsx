import type { ReactElement } from 'react';
import type { SupplyItem } from '../../../../core/contract/supplies.contract';
import { useCommonTexts } from '../../../i18n';
import { useInventoryTexts } from '../../../i18n/texts/inventory.texts';
import { Dialog } from '../../../shared/components/dialog';
import { SubmitButton, TextField } from '../../../shared/components/form';
import { Button } from '../../../shared/components/ui';
import { useItemArchive, useItemForm } from '../hooks/useItemForm';

interface ItemDialogProps {
  item?: SupplyItem;
  onClose: () => void;
}

export function ItemDialog({ item, onClose }: ItemDialogProps): ReactElement {
  const t = useInventoryTexts();
  const common = useCommonTexts();
  const form = useItemForm(item, onClose);
  const toggleArchive = useItemArchive(onClose);
  return (
    <Dialog
      holdsInput
      title={t(item ? 'editItem' : 'addItem')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={common('save')} />}
    >
      <TextField form={form} name="name" label={t('name')} />
      <TextField
        form={form}
        name="unit"
        label={t('unit')}
        hint={t('unitHint')}
        autoCapitalize="none"
      />
      <TextField
        form={form}
        name="unitCost"
        kind="decimal"
        prefix="$"
        label={t('unitCost')}
      />
      {item && (
        <Button
          variant="secondary"
          icon="archive-outline"
          label={t(item.archived ? 'restore' : 'archive')}
          onPress={() => toggleArchive(item)}
        />
      )}
    </Dialog>
  );
}

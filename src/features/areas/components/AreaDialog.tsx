import type { ReactElement } from 'react';
import type { Area } from '../../../../core/contract/areas.contract';
import { useCommonTexts } from '../../../i18n';
import { useAreaTexts } from '../../../i18n/texts/areas.texts';
import { Dialog } from '../../../shared/components/dialog';
import { SubmitButton, TextField } from '../../../shared/components/form';
import { useAreaForm } from '../hooks/useAreas';

interface AreaDialogProps {
  siteId: string;
  area?: Area;
  onClose: () => void;
}

export function AreaDialog({
  siteId,
  area,
  onClose,
}: AreaDialogProps): ReactElement {
  const t = useAreaTexts();
  const common = useCommonTexts();
  const form = useAreaForm(siteId, area, onClose);
  return (
    <Dialog
      holdsInput
      title={t(area ? 'edit' : 'add')}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={common('save')}
          anotherLabel={area ? undefined : t('addAnother')}
        />
      }
    >
      <TextField form={form} name="name" autoFocus={!area} label={t('name')} />
      <TextField
        form={form}
        name="sqft"
        kind="whole"
        unit={t('sqft')}
        label={t('size')}
        optional
      />
    </Dialog>
  );
}

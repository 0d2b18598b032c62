import type { ReactElement } from 'react';
import type { ChecklistTemplate } from '../../../../core/contract/templates.contract';
import { useCommonTexts } from '../../../i18n';
import { useTemplateTexts } from '../../../i18n/texts/templates.texts';
import { goBack, useScreenParams } from '../../../services/navigation';
import { confirm } from '../../../shared/components/dialog';
import {
  FormGroup,
  FormPage,
  SwitchField,
  TextField,
} from '../../../shared/components/form';
import { Loaded, rowsOf } from '../../../shared/components/list';
import { Button } from '../../../shared/components/ui';
import { useAreas } from '../../areas';
import { ItemsEditor } from '../components/ItemsEditor';
import {
  removeTemplate,
  useTemplate,
  useTemplateForm,
} from '../hooks/useTemplates';

interface TemplateFormProps {
  siteId: string;
  template?: ChecklistTemplate;
}

function TemplateForm({ siteId, template }: TemplateFormProps): ReactElement {
  const t = useTemplateTexts();
  const common = useCommonTexts();
  const form = useTemplateForm(siteId, template);
  const areas = useAreas(siteId);

  async function remove(id: string): Promise<void> {
    if (
      await confirm({
        title: t('remove'),
        message: t('removeHint'),
        confirmLabel: common('remove'),
        action: () => removeTemplate(id),
      })
    ) {
      goBack();
    }
  }

  return (
    <FormPage form={form} submitLabel={common('save')}>
      <FormGroup title={t('details')}>
        <TextField form={form} name="name" label={t('name')} />
        <SwitchField form={form} name="isDefault" label={t('isDefault')} />
      </FormGroup>
      <Loaded inline query={areas}>
        {() => <ItemsEditor form={form} areas={rowsOf(areas.data)} />}
      </Loaded>
      {template && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('remove')}
          onPress={() => remove(template.id)}
        />
      )}
    </FormPage>
  );
}

export function NewTemplateScreen(): ReactElement {
  return <TemplateForm siteId={useScreenParams<'NewTemplate'>().siteId} />;
}

export function EditTemplateScreen(): ReactElement {
  const query = useTemplate(useScreenParams<'EditTemplate'>().templateId);
  return (
    <Loaded query={query}>
      {template => (
        <TemplateForm siteId={template.siteId} template={template} />
      )}
    </Loaded>
  );
}

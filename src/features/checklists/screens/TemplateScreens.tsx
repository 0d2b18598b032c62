import type { ReactElement } from 'react';
import type { ChecklistTemplate } from '../../../../core/contract/templates.contract';
import { useCommonTexts } from '../../../i18n';
import { useTemplateTexts } from '../../../i18n/texts/templates.texts';
import { goBack, useScreenParams } from '../../../services/navigation';
import { confirm } from '../../../shared/components/dialog';
import {
  FormGroup,
  SubmitButton,
  SwitchField,
  TextField,
  useLeaveQuestion,
} from '../../../shared/components/form';
import { ActionBar, KeyboardSafeView } from '../../../shared/components/layout';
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
  useLeaveQuestion(form, true);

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
    <Loaded query={areas}>
      {() => (
        <KeyboardSafeView>
          <ItemsEditor
            form={form}
            areas={rowsOf(areas.data)}
            header={
              <FormGroup title={template?.siteName ?? t('details')}>
                <TextField form={form} name="name" label={t('name')} />
                <SwitchField
                  form={form}
                  name="isDefault"
                  label={t('isDefault')}
                />
              </FormGroup>
            }
            footer={
              template && (
                <Button
                  variant="danger"
                  icon="trash-can-outline"
                  label={t('remove')}
                  onPress={() => remove(template.id)}
                />
              )
            }
          />
          <ActionBar width="form">
            <SubmitButton form={form} label={common('save')} />
          </ActionBar>
        </KeyboardSafeView>
      )}
    </Loaded>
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

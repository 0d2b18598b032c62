import type { ReactElement } from 'react';
import type { Language } from '../../../../core/contract/language';
import { peopleRoutes } from '../../../../core/contract/people.contract';
import { useCommonTexts } from '../../../i18n';
import { useSettingsTexts } from '../../../i18n/texts/settings.texts';
import { peopleApi } from '../../../services/api/endpoints/people.api';
import { useMe } from '../../../services/session';
import {
  FormGroup,
  SubmitButton,
  TextField,
  useRouteForm,
} from '../../../shared/components/form';
import { Fact, toast, toastRefusal } from '../../../shared/components/ui';
import { LanguageChoice } from '../../auth';
import { phoneText } from '../../people';

function saveLanguage(language: Language): void {
  peopleApi.editMe({ body: { language } }).catch(toastRefusal);
}

export function ProfileSettings(): ReactElement {
  const t = useSettingsTexts();
  const common = useCommonTexts();
  const me = useMe();
  const form = useRouteForm({
    schema: peopleRoutes.editMe.body,
    values: { phone: phoneText(me.phone) },
    onSubmit: body => peopleApi.editMe({ body }),
    onSaved: () => toast(common('saved')),
  });
  return (
    <FormGroup title={t('profile')}>
      <Fact label={t('name')} value={me.name} />
      <Fact label={t('email')} value={me.email} />
      <LanguageChoice onChange={saveLanguage} />
      <TextField
        form={form}
        name="phone"
        kind="phone"
        label={t('phone')}
        hint={t('phoneHint')}
        optional
        onSubmitEditing={form.submit}
      />
      {form.formState.isDirty && (
        <SubmitButton form={form} label={t('savePhone')} />
      )}
    </FormGroup>
  );
}

import type { ReactElement } from 'react';
import { languageNames, languages } from '../../../../core/contract/language';
import type { User } from '../../../../core/contract/people.contract';
import { currentLanguage, useCommonTexts } from '../../../i18n';
import { usePeopleTexts } from '../../../i18n/texts/people.texts';
import { useScreenParams } from '../../../services/navigation';
import { useMe } from '../../../services/session';
import {
  ChoiceField,
  FormGroup,
  FormPage,
  SwitchField,
  TextField,
} from '../../../shared/components/form';
import { Loaded } from '../../../shared/components/list';
import { CustomerField } from '../components/PeoplePickers';
import { WithCustomer } from '../components/WithCustomer';
import { usePerson } from '../hooks/usePeople';
import { usePersonForm, type PersonValues } from '../hooks/usePeopleForms';
import { phoneText } from '../phone-text';

const ROLES_COMMONEST_FIRST = ['staff', 'manager', 'client'] as const;

interface PersonFormProps {
  values: PersonValues;
  userId?: string;
}

function PersonForm({ values, userId }: PersonFormProps): ReactElement {
  const t = usePeopleTexts();
  const common = useCommonTexts();
  const form = usePersonForm(values, userId);
  const role = form.watch('role');
  const isSomeoneElse = ![undefined, useMe().id].includes(userId);
  return (
    <FormPage
      form={form}
      submitLabel={userId ? undefined : t('sendInvitation')}
      anotherLabel={userId ? undefined : t('inviteAnother')}
    >
      <FormGroup title={t('details')}>
        <TextField
          form={form}
          name="name"
          kind="name"
          autoComplete="off"
          label={t('name')}
        />
        <TextField
          form={form}
          name="email"
          kind="email"
          autoComplete="off"
          label={t('email')}
          hint={t(isSomeoneElse ? 'emailChangeHint' : 'emailHint')}
        />
        <TextField
          form={form}
          name="phone"
          kind="phone"
          autoComplete="off"
          label={t('phone')}
          optional
        />
        <ChoiceField
          form={form}
          name="language"
          label={t('language')}
          choices={languages.map(value => ({
            value,
            label: languageNames[value],
          }))}
        />
      </FormGroup>
      <FormGroup title={t('access')}>
        <ChoiceField
          form={form}
          name="role"
          label={t('role')}
          hint={t(`about_${role}`)}
          choices={ROLES_COMMONEST_FIRST.map(value => ({
            value,
            label: common(`role_${value}`),
          }))}
        />
        {role === 'manager' && (
          <SwitchField
            form={form}
            name="isAdmin"
            label={t('admin')}
            hint={t('adminHint')}
          />
        )}
        {role === 'client' ? (
          <CustomerField form={form} name="customerId" />
        ) : (
          <TextField
            form={form}
            name="payrollId"
            label={t('payrollId')}
            hint={t('payrollIdHint')}
            optional
          />
        )}
      </FormGroup>
    </FormPage>
  );
}

export function InvitePersonScreen(): ReactElement {
  const { role, customerId } = useScreenParams<'InvitePerson'>();
  return (
    <WithCustomer id={customerId}>
      {customer => (
        <PersonForm
          values={{
            name: '',
            email: '',
            phone: '',
            language: currentLanguage(),
            role: customer || role === 'client' ? 'client' : 'staff',
            isAdmin: false,
            customerId: customer,
            payrollId: '',
          }}
        />
      )}
    </WithCustomer>
  );
}

function valuesOfPerson(person: User): PersonValues {
  const { name, email, language, role, isAdmin, customerId, customerName } =
    person;
  return {
    ...{ name, email, language, role, isAdmin },
    phone: phoneText(person.phone),
    customerId: customerId
      ? { id: customerId, label: customerName ?? '' }
      : null,
    payrollId: person.payrollId ?? '',
  };
}

export function EditPersonScreen(): ReactElement {
  const { userId } = useScreenParams<'EditPerson'>();
  return (
    <Loaded query={usePerson(userId)}>
      {person => <PersonForm userId={userId} values={valuesOfPerson(person)} />}
    </Loaded>
  );
}

import { useState } from 'react';
import type { Language } from '../../../../core/contract/language';
import {
  peopleRoutes,
  type Customer,
} from '../../../../core/contract/people.contract';
import type { Role } from '../../../../core/contract/route';
import { useCommonTexts } from '../../../i18n';
import { usePeopleTexts } from '../../../i18n/texts/people.texts';
import { newRecordId } from '../../../services/api';
import { peopleApi } from '../../../services/api/endpoints/people.api';
import { goBack, replaceScreen } from '../../../services/navigation';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import type { Picked } from '../../../shared/components/pickers';
import { toast } from '../../../shared/components/ui';

export interface PersonValues {
  name: string;
  email: string;
  phone: string;
  language: Language;
  role: Role;
  isAdmin: boolean;
  customerId: Picked | null;
  payrollId: string;
}

/** Invites a person, or with `userId` changes them. */
export function usePersonForm(
  values: PersonValues,
  userId?: string,
): RouteForm<PersonValues> {
  const t = usePeopleTexts();
  const common = useCommonTexts();
  const [id, setId] = useState(newRecordId);
  const form: RouteForm<PersonValues> = useRouteForm({
    schema: peopleRoutes.inviteUser.body,
    values,
    toBody: typed => ({
      ...typed,
      isAdmin: typed.role === 'manager' && typed.isAdmin,
      customerId: typed.role === 'client' ? typed.customerId : null,
    }),
    onSubmit: body =>
      userId
        ? peopleApi.editUser({ params: { id: userId }, body })
        : peopleApi.invite({ body: { ...body, id } }),
    onSaved: ({ name }, wantsAnother) => {
      toast(userId ? common('saved') : t('invited', { name }));
      if (!wantsAnother) {
        return goBack();
      }
      const { role, customerId } = form.getValues();
      form.reset({ ...values, role, customerId }, { keepFieldsRef: true });
      form.setFocus('name');
      setId(newRecordId());
    },
  });
  return form;
}

export function useCustomerForm(
  customer?: Customer,
): RouteForm<{ name: string; billingEmail: string }> {
  const common = useCommonTexts();
  const [id] = useState(newRecordId);
  return useRouteForm({
    schema: peopleRoutes.createCustomer.body,
    values: {
      name: customer?.name ?? '',
      billingEmail: customer?.billingEmail ?? '',
    },
    onSubmit: body =>
      customer
        ? peopleApi.editCustomer({ params: { id: customer.id }, body })
        : peopleApi.createCustomer({ body: { ...body, id } }),
    onSaved: () => {
      toast(common('saved'));
      return customer
        ? goBack()
        : replaceScreen('Customer', { customerId: id });
    },
  });
}

import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Customer, User } from '../../../../core/contract/people.contract';
import { commonText } from '../../../i18n';
import { useScheduleTitles } from '../../../i18n/texts/schedule-titles.texts';
import type { FieldProps } from '../../../shared/components/form';
import {
  PickFilter,
  SelectField,
  type Picked,
  type PickSource,
} from '../../../shared/components/pickers';
import { useCustomers, usePeople } from '../hooks/usePeople';

const employeeSource: PickSource<User> = {
  useItems: function useMatchingEmployees(search) {
    return usePeople({ role: 'employee', search: search || undefined });
  },
  optionOf: ({ id, name, role }) => ({
    id,
    label: name,
    detail: commonText(`role_${role}`),
  }),
};

const customerSource: PickSource<Customer> = {
  useItems: function useMatchingCustomers(search) {
    return useCustomers({ search: search || undefined });
  },
  optionOf: ({ id, name }) => ({ id, label: name }),
};

interface PersonFieldProps<Values extends FieldValues> extends Omit<
  FieldProps<Values>,
  'label'
> {
  label?: string;
  multiple?: boolean;
  disabled?: boolean;
  onPick?: (picked: Picked[]) => void;
}

export function EmployeeField<Values extends FieldValues>(
  field: PersonFieldProps<Values>,
): ReactElement {
  const t = useScheduleTitles();
  return <SelectField label={t('employee')} {...employeeSource} {...field} />;
}

export function CustomerField<Values extends FieldValues>(
  field: PersonFieldProps<Values>,
): ReactElement {
  const t = useScheduleTitles();
  return <SelectField label={t('customer')} {...customerSource} {...field} />;
}

interface EmployeeFilterProps {
  value: Picked | null;
  onChange: (value: Picked | null) => void;
  clearable?: boolean;
}

export function EmployeeFilter(filter: EmployeeFilterProps): ReactElement {
  const t = useScheduleTitles();
  return (
    <PickFilter
      label={t('employee')}
      icon="account-outline"
      {...employeeSource}
      {...filter}
    />
  );
}

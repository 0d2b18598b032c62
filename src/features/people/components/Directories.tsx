import { useState, type ReactElement } from 'react';
import type { Customer, User } from '../../../../core/contract/people.contract';
import { useCommonTexts } from '../../../i18n';
import { usePeopleTexts } from '../../../i18n/texts/people.texts';
import { useScheduleTitles } from '../../../i18n/texts/schedule-titles.texts';
import { openScreen } from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { FilterPills, RecordList } from '../../../shared/components/list';
import { Avatar } from '../../../shared/components/ui';
import { useDebounced } from '../../../shared/hooks';
import { joinDetails } from '../../../shared/utils/join-details';
import { unbroken } from '../../../shared/utils/join-details';
import { useCustomers, usePeople } from '../hooks/usePeople';
import { phoneText } from '../phone-text';

interface DirectoryProps {
  tabs: ReactElement;
}

export function PeopleDirectory({
  tabs,
  role,
}: DirectoryProps & { role: 'employee' | 'client' }): ReactElement {
  const t = usePeopleTexts();
  const common = useCommonTexts();
  const titles = useScheduleTitles();
  const me = useMe();
  const [search, setSearch] = useState('');
  const [active, setActive] = useState<'true' | 'false'>('true');
  const standingOf = (person: User): string =>
    person.customerName ??
    joinDetails(common(`role_${person.role}`), person.isAdmin && t('admin'));
  return (
    <RecordList
      query={usePeople({ role, active, search: useDebounced(search) })}
      top={tabs}
      search={{
        value: search,
        onChange: setSearch,
        placeholder: t('searchPeople'),
      }}
      action={
        me.isAdmin
          ? {
              label: t('invite'),
              icon: 'account-plus-outline',
              onPress: () =>
                openScreen(
                  'InvitePerson',
                  role === 'client' ? { role } : undefined,
                ),
            }
          : undefined
      }
      filters={
        me.role === 'manager' && (
          <FilterPills
            value={active}
            onChange={setActive}
            choices={[
              { value: 'true', label: t('active') },
              { value: 'false', label: t('deactivated') },
            ]}
          />
        )
      }
      isFiltered={active === 'false'}
      countLabel={count => t('peopleCount', { count })}
      empty={{
        icon: 'account-group-outline',
        title: t('nobodyTitle'),
        hint: t('nobodyHint'),
      }}
      onOpen={({ id }) => openScreen('Person', { userId: id })}
      card={person => ({
        leading: <Avatar name={person.name} />,
        title: person.name,
        details: [standingOf(person), unbroken(phoneText(person.phone))],
      })}
      columns={[
        { title: t('name'), flex: 3, cell: person => person.name },
        {
          title: role === 'client' ? titles('customer') : t('role'),
          flex: 3,
          cell: standingOf,
        },
        { title: t('phone'), flex: 2, cell: person => phoneText(person.phone) },
        { title: t('email'), flex: 4, cell: person => person.email },
      ]}
    />
  );
}

export function CustomerDirectory({ tabs }: DirectoryProps): ReactElement {
  const t = usePeopleTexts();
  const titles = useScheduleTitles();
  const isManager = useMe().role === 'manager';
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState<'true' | 'false'>('false');
  const add = isManager
    ? ({
        label: titles('addCustomer'),
        icon: 'plus',
        onPress: () => openScreen('NewCustomer'),
      } as const)
    : undefined;
  return (
    <RecordList
      query={useCustomers({ archived, search: useDebounced(search) })}
      width="wide"
      top={tabs}
      search={{
        value: search,
        onChange: setSearch,
        placeholder: t('searchCustomers'),
      }}
      action={add}
      filters={
        isManager && (
          <FilterPills
            value={archived}
            onChange={setArchived}
            choices={[
              { value: 'false', label: t('current') },
              { value: 'true', label: t('archived') },
            ]}
          />
        )
      }
      isFiltered={archived === 'true'}
      countLabel={count => t('customerCount', { count })}
      empty={{
        icon: 'briefcase-outline',
        title: t('noCustomersTitle'),
        hint: t('noCustomersHint'),
        action: add,
      }}
      onOpen={({ id }) => openScreen('Customer', { customerId: id })}
      card={customer => ({
        icon: 'briefcase-outline',
        title: customer.name,
        details: [
          t('contactCount', { count: customer.contactUserIds.length }),
          customer.billingEmail,
        ],
      })}
      columns={[
        { title: t('name'), flex: 3, cell: ({ name }) => name },
        {
          title: t('contacts'),
          cell: ({ contactUserIds }) => String(contactUserIds.length),
        },
        ...(isManager
          ? [
              {
                title: t('billingEmail'),
                flex: 3,
                cell: ({ billingEmail }: Customer) => billingEmail,
              },
            ]
          : []),
      ]}
    />
  );
}

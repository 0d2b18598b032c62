import type { ReactElement } from 'react';
import type { Customer } from '../../../../core/contract/people.contract';
import { usePeopleTexts } from '../../../i18n/texts/people.texts';
import { useScheduleTitles } from '../../../i18n/texts/schedule-titles.texts';
import { openScreen, useScreenParams } from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { Page } from '../../../shared/components/layout';
import { Loaded, RecordCard } from '../../../shared/components/list';
import {
  Avatar,
  Button,
  Callout,
  IconButton,
  MenuRow,
  RowGroup,
} from '../../../shared/components/ui';
import { joinDetails } from '../../../shared/utils/join-details';
import { RelatedRows, RelatedSites } from '../components/RelatedRows';
import { composeMail } from '../contact-links';
import { useCustomer, usePeople } from '../hooks/usePeople';
import { useCustomerArchive } from '../hooks/usePeopleActions';
import { phoneText } from '../phone-text';

function CustomerPage({ customer }: { customer: Customer }): ReactElement {
  const t = usePeopleTexts();
  const titles = useScheduleTitles();
  const me = useMe();
  const toggleArchived = useCustomerArchive(customer);
  const { id: customerId, archived, billingEmail } = customer;
  const isManaged = me.role === 'manager' && !archived;
  return (
    <Page width="form">
      {archived && (
        <Callout
          tone="amber"
          icon="archive-outline"
          message={t('archivedNote')}
        >
          {me.role === 'manager' && (
            <Button
              variant="secondary"
              label={t('restore')}
              onPress={toggleArchived}
            />
          )}
        </Callout>
      )}
      <RecordCard
        icon="briefcase-outline"
        title={customer.name}
        trailing={
          isManaged && (
            <IconButton
              icon="pencil-outline"
              label={titles('editCustomer')}
              onPress={() => openScreen('EditCustomer', { customerId })}
            />
          )
        }
      />
      {!!billingEmail && (
        <RowGroup>
          <MenuRow
            icon="email-outline"
            label={billingEmail}
            detail={t('billingEmail')}
            onPress={() => composeMail(billingEmail)}
          />
        </RowGroup>
      )}
      <RelatedRows
        title={t('contacts')}
        query={usePeople({ customerId, active: archived ? 'false' : 'true' })}
        none={t('noContacts')}
        action={
          isManaged &&
          me.isAdmin && (
            <Button
              variant="plain"
              icon="plus"
              label={t('invite')}
              spokenLabel={t('addContact')}
              onPress={() => openScreen('InvitePerson', { customerId })}
            />
          )
        }
        renderRow={({ id, name, phone, email }) => (
          <MenuRow
            key={id}
            leading={<Avatar name={name} size={36} />}
            label={name}
            detail={joinDetails(phoneText(phone), email)}
            onPress={() => openScreen('Person', { userId: id })}
          />
        )}
      />
      <RelatedSites
        filter={{ customerId, archived: archived ? 'true' : 'false' }}
        action={
          isManaged && (
            <Button
              variant="plain"
              icon="plus"
              label={titles('addSite')}
              onPress={() => openScreen('NewSite', { customerId })}
            />
          )
        }
      />
      {isManaged && (
        <Button
          variant="danger"
          icon="archive-outline"
          label={t('archive')}
          onPress={toggleArchived}
        />
      )}
    </Page>
  );
}

export function CustomerScreen(): ReactElement {
  const { customerId } = useScreenParams<'Customer'>();
  return (
    <Loaded query={useCustomer(customerId)}>
      {customer => <CustomerPage customer={customer} />}
    </Loaded>
  );
}

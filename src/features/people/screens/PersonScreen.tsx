import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { User } from '../../../../core/contract/people.contract';
import { useCommonTexts } from '../../../i18n';
import { useClockTitles } from '../../../i18n/texts/clock-titles.texts';
import { usePeopleTexts } from '../../../i18n/texts/people.texts';
import { useScheduleTitles } from '../../../i18n/texts/schedule-titles.texts';
import { openScreen, useScreenParams } from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { Column, Page, Row } from '../../../shared/components/layout';
import { Loaded } from '../../../shared/components/list';
import {
  AppText,
  Avatar,
  Button,
  Callout,
  Card,
  Divider,
  Fact,
  MenuRow,
  RowGroup,
  StatusTag,
} from '../../../shared/components/ui';
import { space } from '../../../theme';
import { openThreadWith } from '../../messages';
import { PersonManagement } from '../components/PersonManagement';
import { RelatedSites } from '../components/RelatedRows';
import { composeMail, dial } from '../contact-links';
import { usePersonAtHand } from '../hooks/usePeople';
import { phoneText } from '../phone-text';

function PersonPage({ person }: { person: User }): ReactElement {
  const t = usePeopleTexts();
  const common = useCommonTexts();
  const titles = useScheduleTitles();
  const clockTitles = useClockTitles();
  const me = useMe();
  const { id, name, phone, email, active, customerId, customerName } = person;
  const isManager = me.role === 'manager';
  return (
    <Page width="form">
      {!active && <Callout tone="amber" message={t('deactivatedNote')} />}
      <Card>
        <Column>
          <Row gap="md">
            <Avatar name={name} size={56} />
            <Column grow gap="xs">
              <AppText variant="title" level={2}>
                {name}
              </AppText>
              <Row wrap gap="xs">
                <StatusTag tone="blue" label={common(`role_${person.role}`)} />
                {person.isAdmin && (
                  <StatusTag tone="amber" label={t('admin')} />
                )}
              </Row>
            </Column>
          </Row>
          <Divider />
          <Fact label={t('phone')} value={phoneText(phone)} />
          <Fact label={t('email')} value={email} />
          <Fact label={t('payrollId')} value={person.payrollId} />
        </Column>
      </Card>
      {id !== me.id && (
        <Row wrap>
          {!!phone && (
            <Button
              variant="secondary"
              icon="phone-outline"
              label={t('call')}
              onPress={() => dial(phone)}
              style={styles.contact}
            />
          )}
          <Button
            variant="secondary"
            icon="email-outline"
            label={t('mail')}
            onPress={() => composeMail(email)}
            style={styles.contact}
          />
          {active && (
            <Button
              icon="message-outline"
              label={t('message')}
              onPress={() => openThreadWith(person)}
              style={styles.contact}
            />
          )}
        </Row>
      )}
      {!!customerId && (
        <RowGroup>
          <MenuRow
            icon="briefcase-outline"
            label={customerName ?? ''}
            detail={titles('customer')}
            onPress={() => openScreen('Customer', { customerId })}
          />
        </RowGroup>
      )}
      {isManager && !customerId && (
        <RowGroup>
          <MenuRow
            icon="clock-check-outline"
            label={clockTitles('punches')}
            detail={clockTitles('punchesHint')}
            onPress={() => openScreen('TimePunches', { userId: id })}
          />
        </RowGroup>
      )}
      {(!!customerId || isManager || id === me.id) && (
        <RelatedSites filter={customerId ? { customerId } : { userId: id }} />
      )}
      {isManager && <PersonManagement person={person} />}
    </Page>
  );
}

export function PersonScreen(): ReactElement {
  const { userId } = useScreenParams<'Person'>();
  return (
    <Loaded query={usePersonAtHand(userId)}>
      {person => <PersonPage person={person} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  contact: { flexGrow: 1, paddingHorizontal: space.md },
});

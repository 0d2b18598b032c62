import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useCompanyTexts } from '../../../i18n/texts/company.texts';
import { useCompany, useMe } from '../../../services/session';
import { Column, Row } from '../../../shared/components/layout';
import { AppText, Button, StatusTag } from '../../../shared/components/ui';

const statusTones = {
  active: 'green',
  past_due: 'amber',
  canceled: 'red',
  none: 'grey',
} as const;

/** The company's subscription and, for an admin, where to manage it. */
export function SubscriptionState(): ReactElement {
  const t = useCompanyTexts();
  const { isAdmin } = useMe();
  const { name, subscriptionStatus: status, billingUrl } = useCompany();
  return (
    <Column>
      <Row spread wrap>
        <AppText variant="strong">{name}</AppText>
        <StatusTag label={t(`status_${status}`)} tone={statusTones[status]} />
      </Row>
      {isAdmin &&
        (billingUrl ? (
          <Button
            variant="secondary"
            icon="open-in-new"
            label={t('manageOnWeb')}
            onPress={() => Linking.openURL(billingUrl)}
          />
        ) : (
          <AppText variant="detail" ink="secondary">
            {t('manageNote')}
          </AppText>
        ))}
    </Column>
  );
}

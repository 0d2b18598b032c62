import type { ReactElement } from 'react';
import { useCompanyTexts } from '../../../i18n/texts/company.texts';
import { useMe } from '../../../services/session';
import { Page, Section } from '../../../shared/components/layout';
import { Button, Card } from '../../../shared/components/ui';
import { useSignOut } from '../../auth';
import { SubscriptionState } from '../../company';
import { InstallHint } from '../../outbox';
import { NotificationSettings } from '../components/NotificationSettings';
import { ProfileSettings } from '../components/ProfileSettings';

export function SettingsScreen(): ReactElement {
  const t = useCompanyTexts();
  const { isAdmin } = useMe();
  const signOut = useSignOut();
  return (
    <Page width="form">
      <ProfileSettings />
      <NotificationSettings />
      {isAdmin && (
        <Section title={t('subscription')}>
          <Card>
            <SubscriptionState />
          </Card>
        </Section>
      )}
      <InstallHint />
      <Button variant="danger" {...signOut} />
    </Page>
  );
}

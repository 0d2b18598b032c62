import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import {
  alertKinds,
  type AlertKind,
} from '../../../../core/contract/people.contract';
import { useSettingsTexts } from '../../../i18n/texts/settings.texts';
import { peopleApi } from '../../../services/api/endpoints/people.api';
import { isInAudience, type Audience } from '../../../services/navigation';
import { usePushPermission } from '../../../services/push';
import { useMe } from '../../../services/session';
import { Section } from '../../../shared/components/layout';
import { PermissionHelp } from '../../../shared/components/permissions';
import {
  Button,
  Callout,
  RowGroup,
  SwitchRow,
  toastRefusal,
} from '../../../shared/components/ui';

const audiences: Record<AlertKind, Audience> = {
  messages: 'signedIn',
  messageEmails: 'signedIn',
  recordEmails: 'client',
  shiftReminders: 'employee',
  scheduleChanges: 'employee',
  clockInPrompt: 'employee',
  missedShifts: 'manager',
  workUpdates: 'employee',
};

function DevicePermission(): ReactNode {
  const t = useSettingsTexts();
  const { permission, request } = usePushPermission();
  switch (permission) {
    case 'unasked':
      return (
        <Callout
          tone="amber"
          icon="bell-off-outline"
          title={t('allowTitle')}
          message={t('allowMessage')}
        >
          <Button variant="secondary" label={t('allow')} onPress={request} />
        </Callout>
      );
    case 'denied':
      return <PermissionHelp permission="notifications" onRetry={request} />;
    case 'unsupported':
      return <Callout tone="grey" message={t('unsupported')} />;
    default:
      return null;
  }
}

interface AlertSwitchProps {
  kind: AlertKind;
}

function AlertSwitch({ kind }: AlertSwitchProps): ReactElement {
  const t = useSettingsTexts();
  const { notifications } = useMe();
  const save = useMutation({
    mutationFn: (isOn: boolean) =>
      peopleApi.editMe({ body: { notifications: { [kind]: isOn } } }),
    // Quick taps reach the server in the order in which they were made.
    scope: { id: 'alert-switches' },
    onError: toastRefusal,
  });
  return (
    <SwitchRow
      inset
      label={t(kind)}
      hint={t(`${kind}Hint`)}
      value={save.isPending ? save.variables : notifications[kind]}
      onChange={save.mutate}
    />
  );
}

export function NotificationSettings(): ReactElement {
  const t = useSettingsTexts();
  const me = useMe();
  return (
    <Section title={t('notifications')}>
      <DevicePermission />
      <RowGroup>
        {alertKinds
          .filter(kind => isInAudience(audiences[kind], me))
          .map(kind => (
            <AlertSwitch key={kind} kind={kind} />
          ))}
      </RowGroup>
    </Section>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { User } from '../../../../core/contract/people.contract';
import { useCommonTexts } from '../../../i18n';
import { usePeopleTexts } from '../../../i18n/texts/people.texts';
import { useScheduleTitles } from '../../../i18n/texts/schedule-titles.texts';
import { openScreen } from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { Dialog } from '../../../shared/components/dialog';
import { Section } from '../../../shared/components/layout';
import {
  AppText,
  Button,
  MenuRow,
  RowGroup,
} from '../../../shared/components/ui';
import {
  useActivation,
  useFutureShifts,
  useSignInCode,
} from '../hooks/usePeopleActions';

interface PersonManagementProps {
  person: User;
}

/** What a manager can do for a person. Most of it is for admins. */
export function PersonManagement({
  person,
}: PersonManagementProps): ReactElement | null {
  const t = usePeopleTexts();
  const titles = useScheduleTitles();
  const common = useCommonTexts();
  const { isAdmin } = useMe();
  const { id: userId, name, email, active, role } = person;
  const futureShifts = useFutureShifts(userId);
  const toggleActive = useActivation(person, futureShifts);
  const { code, show, hide } = useSignInCode(person);
  const canWork = active && role !== 'client';
  if (!isAdmin && !canWork && futureShifts === 0) {
    return null;
  }
  return (
    <Section title={t('manage')}>
      <RowGroup>
        {isAdmin && (
          <MenuRow
            icon="pencil-outline"
            label={titles('editPerson')}
            onPress={() => openScreen('EditPerson', { userId })}
          />
        )}
        {canWork && (
          <MenuRow
            icon="calendar-plus"
            label={titles('addShift')}
            onPress={() => openScreen('NewShift', { userId })}
          />
        )}
        {futureShifts > 0 && (
          <MenuRow
            icon="account-switch-outline"
            tone={canWork ? undefined : 'amber'}
            label={titles('handOver')}
            detail={t('futureShifts', { count: futureShifts })}
            onPress={() => openScreen('HandOverShifts', { userId })}
          />
        )}
        {isAdmin && active && role === 'staff' && (
          <MenuRow
            icon="key-outline"
            label={t('showCode')}
            detail={t('showCodeHint')}
            onPress={show}
          />
        )}
        {isAdmin && (
          <MenuRow
            icon={active ? 'account-off-outline' : 'account-check-outline'}
            tone={active ? 'red' : 'green'}
            label={t(active ? 'deactivate' : 'reactivate')}
            onPress={toggleActive}
          />
        )}
      </RowGroup>
      <Dialog
        open={code !== null}
        onClose={hide}
        icon="key-outline"
        tone="blue"
        title={t('codeTitle', { name })}
        message={t('codeHint', { email })}
        footer={<Button grow label={common('done')} onPress={hide} />}
      >
        <AppText
          selectable
          tabular
          variant="figure"
          align="center"
          style={styles.code}
        >
          {code}
        </AppText>
      </Dialog>
    </Section>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 8 },
});

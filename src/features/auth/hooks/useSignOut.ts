import { useAuthTexts } from '../../../i18n/texts/auth.texts';
import { addressBar } from '../../../services/navigation';
import { useWaitingCount } from '../../../services/outbox';
import { session } from '../../../services/session';
import { confirm } from '../../../shared/components/dialog';
import type { ButtonProps } from '../../../shared/components/ui';

/** A Sign out button's label and action. It asks first, and warns of unsent items. */
export function useSignOut(): ButtonProps {
  const t = useAuthTexts();
  const count = useWaitingCount();
  return {
    label: t('signOut'),
    icon: 'logout',
    onPress: () =>
      confirm({
        icon: 'logout',
        title: t('signOutTitle'),
        message: count ? t('signOutWaiting', { count }) : t('signOutMessage'),
        confirmLabel: t('signOut'),
        action() {
          addressBar.clear();
          return session.signOut();
        },
      }),
  };
}

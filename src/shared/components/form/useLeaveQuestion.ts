import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { kitText } from '../../../i18n/texts/kit.texts';
import { confirm } from '../dialog/questions';
import type { RouteForm } from './useRouteForm';

/** Asks before a screen, or a browser's tab, closes on unsaved changes. */
export function useLeaveQuestion<Values extends FieldValues>(
  form: RouteForm<Values>,
  isEnabled = true,
): void {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const wouldLoseChanges = isEnabled && isDirty;

  usePreventRemove(wouldLoseChanges, async ({ data }) => {
    // A save that navigates does so before the form has rendered as clean.
    const mayLeave =
      form.status.isSaving ||
      (await confirm({
        title: kitText('discardTitle'),
        message: kitText('discardMessage'),
        confirmLabel: kitText('discard'),
        cancelLabel: kitText('keepEditing'),
        icon: 'file-remove-outline',
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (!wouldLoseChanges || Platform.OS !== 'web') {
      return;
    }
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [wouldLoseChanges]);
}

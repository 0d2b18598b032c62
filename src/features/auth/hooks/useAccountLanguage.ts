import { useEffect, useLayoutEffect } from 'react';
import { deviceLanguage, setLanguage, useLanguage } from '../../../i18n';
import { addressBar } from '../../../services/navigation';
import { useSession } from '../../../services/session';

/** The app speaks the account's language, and the device's when nobody is signed in. */
export function useAccountLanguage(): void {
  const accountLanguage = useSession().me?.language;
  const shown = useLanguage();
  useLayoutEffect(
    () => setLanguage(accountLanguage ?? deviceLanguage()),
    [accountLanguage],
  );
  useEffect(() => addressBar.declareLanguage(shown), [shown]);
}

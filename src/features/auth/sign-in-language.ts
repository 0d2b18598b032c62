import type { Language } from '../../../core/contract/language';
import { deviceLanguage, setLanguage } from '../../i18n';
import { peopleApi } from '../../services/api/endpoints/people.api';
import { session } from '../../services/session';
import { openStore } from '../../services/storage';

let chosen: Language | undefined;

export function chooseLanguageBeforeSignIn(language: Language): void {
  chosen = language;
  setLanguage(language);
}

/**
 * An invitation is in English unless the admin thought to change it. So a
 * language chosen at sign-in becomes the account's, and so does a device's
 * other language, the first time that the person signs in on it.
 */
export function carryLanguageIntoAccount(): void {
  // Settings can still change the language, so a failure here must not fail the sign-in.
  saveLanguage().catch(() => {});
}

async function saveLanguage(): Promise<void> {
  const { me } = session.getState();
  if (!me) {
    return;
  }
  const accountsSeen = openStore('accounts-seen');
  const isNewHere = !(await accountsSeen.getItem(me.id));
  const language =
    chosen ??
    (isNewHere && me.language === 'en' ? deviceLanguage() : me.language);
  chosen = undefined;
  if (language !== me.language) {
    await peopleApi.editMe({ body: { language } });
  }
  await accountsSeen.setItem(me.id, 'seen');
}

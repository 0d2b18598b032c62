import type { AddressBar } from './address-bar';
import { WEB_BASE } from './paths';

const REMEMBERED_SCREEN = 'jsm:screen-after-sign-in';
const HOME = `${WEB_BASE}/`;

export const addressBar: AddressBar = {
  watch(onUrl) {
    const report = (): void => onUrl(location.href);
    report();
    window.addEventListener('hashchange', report);
    return () => window.removeEventListener('hashchange', report);
  },
  rememberScreen() {
    localStorage.setItem(
      REMEMBERED_SCREEN,
      location.pathname + location.search,
    );
  },
  leaveLink() {
    const screen = localStorage.getItem(REMEMBERED_SCREEN);
    localStorage.removeItem(REMEMBERED_SCREEN);
    history.replaceState(null, '', screen ?? HOME);
  },
  reload: () => location.reload(),
  declareLanguage(language) {
    document.documentElement.lang = language;
  },
  clear() {
    localStorage.removeItem(REMEMBERED_SCREEN);
    history.replaceState(null, '', HOME);
  },
};

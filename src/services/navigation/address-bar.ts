import { Linking } from 'react-native';

/** The URL that the app was opened with, which in a browser is the address bar. */
export interface AddressBar {
  /** Reports the URL at launch and each later one from outside. */
  watch(onUrl: (url: string) => void): () => void;
  /** Notes the screen that was asked for, since a sign-in link opens a new tab. */
  rememberScreen(): void;
  /** Takes a link's secret out of sight, and returns to the remembered screen. */
  leaveLink(): void;
  /** So that the next person to sign in starts at Today. */
  clear(): void;
  reload(): void;
  /** Tells the browser, and so screen readers, what language the page is in. */
  declareLanguage(language: string): void;
}

export const addressBar: AddressBar = {
  watch(onUrl) {
    Linking.getInitialURL().then(url => onUrl(url ?? ''));
    const listener = Linking.addEventListener('url', ({ url }) => onUrl(url));
    return () => listener.remove();
  },
  rememberScreen() {},
  leaveLink() {},
  clear() {},
  reload() {},
  declareLanguage() {},
};

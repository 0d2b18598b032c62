export { loadLinkScreen, loadSignInScreen } from './auth.screens';
export { LanguageChoice } from './components/LanguageChoice';
export { useAccountLanguage } from './hooks/useAccountLanguage';
export { useOpenedLink, type LinkScreenProps } from './hooks/useOpenedLink';
export { useSignOut } from './hooks/useSignOut';
export { chooseLanguageBeforeSignIn } from './sign-in-language';
export { enterWithToken, moveToServerOf } from './sign-in';

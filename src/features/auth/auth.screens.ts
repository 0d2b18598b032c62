import type { ComponentType } from 'react';
import type { LinkScreenProps } from './hooks/useOpenedLink';
import type { SignInScreenProps } from './screens/SignInScreen';

export async function loadSignInScreen(): Promise<
  ComponentType<SignInScreenProps>
> {
  return (await import('./screens/SignInScreen')).SignInScreen;
}

export async function loadLinkScreen(): Promise<
  ComponentType<LinkScreenProps>
> {
  return (await import('./screens/LinkScreen')).LinkScreen;
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AccountLink } from '../../../services/navigation';
import { moveToServerOf, signInWith } from '../sign-in';

export function useLinkSignIn(
  link: AccountLink,
  onSignedIn: () => void,
): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      if (await moveToServerOf(link)) {
        await signInWith({ linkToken: link.token });
        onSignedIn();
      }
    },
  });
}

import type { Page } from '@playwright/test';
import type { SignInCode } from '../../core/contract/auth.contract';
import { issueCodeInPerson } from '../../server/features/auth';
import type { Platform } from '../../server/services/platform';
import { beginWork } from '../../server/services/work';

interface Server {
  platform: Platform;
}

export function codeFor(
  server: Server,
  person: { id: string },
): Promise<SignInCode> {
  return issueCodeInPerson(beginWork(server.platform), person.id);
}

/** Signs in as people do, by their link, in place of whoever was signed in. */
export async function signInOn(
  page: Page,
  server: Server,
  person: { id: string },
): Promise<void> {
  await page.goto((await codeFor(server, person)).link);
  await page
    .getByRole('button', { name: /^(Sign in here|Entrar aquí)$/ })
    .click();
  await page.waitForURL(url => !url.hash);
}

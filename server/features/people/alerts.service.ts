import type { InEachLanguage } from '../../../core/contract/language';
import type { AlertKind } from '../../../core/contract/people.contract';
import type { Alert } from '../../../core/contract/socket';
import { DAY_MS } from '../../../core/rules/durations';
import { emit } from '../../services/events/audience';
import { queueMail } from '../../services/mail/mail-queue';
import { linkTo } from '../../services/platform';
import type { CompanyScope } from '../../services/work';
import type { UserRow } from './people.tables';

export interface Tidings extends Pick<Alert, 'id' | 'kind' | 'path'> {
  wording: InEachLanguage<Pick<Alert, 'title' | 'body'>>;
  by: readonly ('socket' | 'email')[];
  /** For mail that is pointless after a while. A day unless given. */
  usefulForMs?: number;
}

export function wantsAlert(
  { mutedAlerts }: Pick<UserRow, 'mutedAlerts'>,
  kind: AlertKind,
): boolean {
  return !mutedAlerts.split(',').includes(kind);
}

/** Tells each of these people, in their language, unless they switched that kind off. */
export async function alertPeople(
  scope: CompanyScope,
  people: readonly UserRow[],
  { id, kind, path, wording, by, usefulForMs = DAY_MS }: Tidings,
): Promise<void> {
  for (const person of people.filter(
    user => user.active && wantsAlert(user, kind),
  )) {
    const { title, body } = wording[person.language];
    if (by.includes('socket')) {
      emit(
        scope,
        { userIds: [person.id] },
        { type: 'alert', alert: { id, kind, path, title, body } },
      );
    }
    if (by.includes('email')) {
      const text = `${body}\n\n${linkTo(scope.platform, path)}\n\n${scope.company.name}`;
      await queueMail(
        scope,
        { to: person.email, subject: title, body: text },
        usefulForMs,
      );
    }
  }
}

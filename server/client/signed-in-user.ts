import type { Role } from '../../core/contract/route';
import { openSession, sessionIdOf } from '../features/auth';
import { beginWork } from '../services/work';
import { ApiUser } from './api-user';
import type { RunningServer } from '../app/start-server';

const NEVER_LAPSES = Date.UTC(3000, 0);

export interface Person extends ApiUser {
  id: string;
  name: string;
  email: string;
  role: Role;
  token: string;
}

/** A session made without mail, which no jump of a movable clock can lapse. */
export async function signInAs(
  { platform, url }: Pick<RunningServer, 'platform' | 'url'>,
  userId: string,
): Promise<Person> {
  const user = await platform.db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'role'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const { token } = await openSession(beginWork(platform), userId);
  await platform.db
    .updateTable('sessions')
    .set({ lastUsedAt: NEVER_LAPSES })
    .where('id', '=', sessionIdOf(token))
    .execute();
  return Object.assign(new ApiUser(url, token), user, { token });
}

import { randomUUID } from 'node:crypto';
import type { InferType } from 'yup';
import type {
  Company,
  companyRoutes,
  newCompany,
  SubscriptionStatus,
} from '../../../core/contract/company.contract';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf } from '../../../core/contract/route';
import { enterCompany } from '../../services/company-scope';
import { toBit } from '../../services/database/tables';
import {
  everyone,
  markChanged,
  recheckSockets,
} from '../../services/events/audience';
import { announce } from '../../services/happenings';
import type {
  Caller,
  CompanyFacts,
  CompanyScope,
  Work,
} from '../../services/work';
import { addUser } from '../people';
import { insertCompany, updateCompany } from './company.queries';

declare module '../../services/happenings' {
  interface Happenings {
    /** The scope already holds the new settings. */
    companyChanged: { before: CompanyFacts };
  }
}

function canonicalTimezone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions()
      .timeZone;
  } catch {
    throw new Refusal('not_a_timezone', { field: 'timezone' });
  }
}

export async function createCompany(
  work: Work,
  {
    name,
    timezone,
    adminName,
    adminEmail,
    language,
    overtimeRule = 'weekly40',
    weekStartsOn = 1,
  }: InferType<typeof newCompany>,
): Promise<{ companyId: string; adminId: string }> {
  const companyId = randomUUID();
  const adminId = randomUUID();
  await insertCompany(work, {
    id: companyId,
    name,
    timezone: canonicalTimezone(timezone),
    subscriptionStatus: 'active',
    weekStartsOn,
    dayStartsAt: '00:00',
    overtimeRule,
    graceMinutes: 10,
    staffClientThreads: 1,
    createdAt: work.now,
  });
  await addUser(await enterCompany(work, companyId), adminId, {
    name: adminName,
    email: adminEmail,
    role: 'manager',
    isAdmin: true,
    language,
  });
  return { companyId, adminId };
}

export function describeCompany({
  companyId,
  company,
  isAdmin,
  platform,
}: Caller): Company {
  return {
    id: companyId,
    ...company,
    billingUrl: (isAdmin && platform.settings.billingUrl) || null,
  };
}

export async function editCompany(
  caller: Caller,
  changes: BodyOf<typeof companyRoutes.editCompany>,
): Promise<Company> {
  await updateCompany(caller, {
    ...changes,
    timezone: changes.timezone && canonicalTimezone(changes.timezone),
    staffClientThreads: toBit(changes.staffClientThreads),
  });
  const changed = {
    ...caller,
    ...(await enterCompany(caller, caller.companyId)),
  };
  await announce(changed, 'companyChanged', { before: caller.company });
  markChanged(caller, everyone, 'company', 'time', 'shifts');
  return describeCompany(changed);
}

export async function setSubscription(
  scope: CompanyScope,
  subscriptionStatus: SubscriptionStatus,
): Promise<void> {
  await updateCompany(scope, { subscriptionStatus });
  recheckSockets(scope, everyone);
}

import { number } from 'yup';
import type { IssuedToken } from './auth.contract';
import {
  choice,
  emailAddress,
  filledText,
  flag,
  shape,
  timeOfDay,
} from './fields';
import { languages } from './language';
import { replies, route } from './route';

export const subscriptionStatuses = [
  'active',
  'past_due',
  'canceled',
  'none',
] as const;
export type SubscriptionStatus = (typeof subscriptionStatuses)[number];

export const overtimeRules = ['none', 'weekly40', 'california'] as const;
export type OvertimeRule = (typeof overtimeRules)[number];

export interface CompanySettings {
  timezone: string;
  /** 1 is Monday, 7 Sunday. */
  weekStartsOn: number;
  /** The local time at which a workday begins, as `HH:mm`. */
  dayStartsAt: string;
  overtimeRule: OvertimeRule;
  /** Minutes late in, or early out, that raise no flag. */
  graceMinutes: number;
  /** Whether staff and clients may share a thread with no manager in it. */
  staffClientThreads: boolean;
}

export interface Company extends CompanySettings {
  id: string;
  name: string;
  subscriptionStatus: SubscriptionStatus;
  /** Where an admin manages the subscription. Null for everyone else. */
  billingUrl: string | null;
}

const weekStartsOn = number().integer().min(1).max(7);

export const newCompany = shape({
  name: filledText().required(),
  timezone: filledText(64).required(),
  adminName: filledText().required(),
  adminEmail: emailAddress().required(),
  language: choice(languages),
  overtimeRule: choice(overtimeRules),
  weekStartsOn,
});

export const companyRoutes = {
  setUpCompany: route({
    method: 'POST',
    path: '/setup',
    summary:
      'Create the first company and its admin, with the secret of the link that the server printed.',
    access: 'public',
    body: newCompany.shape({ setupToken: filledText().required() }),
    reply: replies<IssuedToken>(),
    status: 201,
  }),
  getCompany: route({
    method: 'GET',
    path: '/company',
    summary: "The caller's company and its subscription.",
    access: 'signedIn',
    admits: ['lapsedSubscription'],
    reply: replies<Company>(),
  }),
  editCompany: route({
    method: 'PATCH',
    path: '/company',
    summary: "Change the company's settings.",
    access: 'admin',
    body: shape({
      name: filledText(),
      timezone: filledText(64),
      weekStartsOn,
      dayStartsAt: timeOfDay(),
      overtimeRule: choice(overtimeRules),
      graceMinutes: number().integer().min(0).max(120),
      staffClientThreads: flag(),
    }),
    reply: replies<Company>(),
  }),
};

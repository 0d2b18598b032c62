import type { Language } from '../../../core/contract/language';
import type { Role } from '../../../core/contract/route';
import type { Searchable } from '../../services/database/search';
import type { Bit } from '../../services/database/tables';

export interface UserRow extends Searchable {
  id: string;
  companyId: string;
  role: Role;
  isAdmin: Bit;
  name: string;
  /** In lower case. */
  email: string;
  phone: string | null;
  customerId: string | null;
  active: Bit;
  language: Language;
  payrollId: string | null;
  /** The kinds of alert that are switched off, joined by commas. */
  mutedAlerts: string;
  /** Written to take this person's lock, and never read. */
  lockedAt: number | null;
}

export interface CustomerRow extends Searchable {
  id: string;
  companyId: string;
  name: string;
  billingEmail: string | null;
  archived: Bit;
}

declare module '../../services/database/tables' {
  interface Tables {
    users: UserRow;
    customers: CustomerRow;
  }
}

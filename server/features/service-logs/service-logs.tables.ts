import type { WorkUpdate } from '../../../core/contract/messages.contract';
import type { ServiceType } from '../../../core/contract/service-logs.contract';
import type { Bit } from '../../services/database/tables';

/** Names are copied in, so that a later rename does not alter the record. */
export interface LogRow {
  id: string;
  companyId: string;
  siteId: string;
  /** Whom the work was for. A site's next customer does not inherit its records. */
  customerId: string;
  areaId: string | null;
  areaName: string | null;
  userId: string;
  /** JSON. */
  crew: string;
  type: string;
  typeEs: string | null;
  note: string;
  /** JSON. */
  photoUrls: string;
  photoCount: number;
  performedAt: number;
  stampedAt: number;
  /** JSON, or null for a service that someone logged. */
  visit: string | null;
  itemsDone: number;
  itemsDue: number;
  /** The company's id while the log is held, so that one index finds the few that are. */
  heldIn: string | null;
  /** When to email about it: the managers while it is held, and the client once it is published. */
  mailDueAt: number | null;
}

export interface AnnotationRow {
  id: string;
  companyId: string;
  logId: string;
  position: number;
  userId: string;
  userName: string;
  text: string;
  visibleToClient: Bit;
  stampedAt: number;
}

export interface ServiceTypeRow extends ServiceType {
  companyId: string;
  sortName: string;
  removed: Bit;
}

/** What a thread was last told about the one-off item that has the same id. */
export interface ComplaintRow {
  id: string;
  companyId: string;
  messageId: string;
  managerId: string;
  place: string;
  status: WorkUpdate['status'];
  at: number | null;
  photoUrl: string | null;
  /** The message that said so. */
  updateId: string | null;
}

declare module '../../services/database/tables' {
  interface Tables {
    serviceLogs: LogRow;
    logAnnotations: AnnotationRow;
    serviceTypes: ServiceTypeRow;
    complaints: ComplaintRow;
  }
}

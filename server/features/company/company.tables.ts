import type { Bit } from '../../services/database/tables';
import type { CompanyFacts } from '../../services/work';

export interface CompanyRow extends Omit<CompanyFacts, 'staffClientThreads'> {
  id: string;
  staffClientThreads: Bit;
  createdAt: number;
}

declare module '../../services/database/tables' {
  interface Tables {
    companies: CompanyRow;
    /** The id is the digest of the link's secret. */
    setupLinks: { id: string };
  }
}

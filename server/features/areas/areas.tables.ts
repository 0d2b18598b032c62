import type { Bit } from '../../services/database/tables';

export interface AreaRow {
  id: string;
  companyId: string;
  siteId: string;
  name: string;
  sortName: string;
  sqft: number | null;
  qrCode: string;
  codeHash: string;
  removed: Bit;
}

declare module '../../services/database/tables' {
  interface Tables {
    areas: AreaRow;
    /** Replaced codes, kept for scans that were made before and arrive after. */
    retiredCodes: { codeHash: string; areaId: string; retiredAt: number };
  }
}

import type { Searchable } from '../../services/database/search';
import type { Bit } from '../../services/database/tables';

export interface SiteRow extends Searchable {
  id: string;
  companyId: string;
  customerId: string;
  name: string;
  address: string;
  lat: number;
  lng: number;
  radiusM: number;
  archived: Bit;
  sop: string;
}

declare module '../../services/database/tables' {
  interface Tables {
    sites: SiteRow;
  }
}

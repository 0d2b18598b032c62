import type {
  OrderLine,
  OrderStatus,
} from '../../../core/contract/inventory.contract';
import type { Tone } from '../../theme';

export const orderTones: Record<OrderStatus, Tone> = {
  draft: 'amber',
  placed: 'blue',
  received: 'green',
  cancelled: 'grey',
};

interface SiteLines extends Pick<OrderLine, 'siteId' | 'siteName'> {
  /** `at` is the line's place in the whole order. */
  lines: (OrderLine & { at: number })[];
}

export function linesBySite(lines: readonly OrderLine[]): SiteLines[] {
  const sites = new Map<string, SiteLines>();
  lines.forEach((line, at) => {
    const { siteId, siteName } = line;
    const site = sites.get(siteId) ?? { siteId, siteName, lines: [] };
    site.lines.push({ ...line, at });
    sites.set(siteId, site);
  });
  return [...sites.values()];
}

import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { limits } from '../../../../core/contract/limits';
import { areasApi } from '../../../services/api/endpoints/areas.api';
import { serviceLogsApi } from '../../../services/api/endpoints/service-logs.api';
import { useMe } from '../../../services/session';
import { useClock } from '../../timeclock';

function KeptAreas({ siteId }: { siteId: string }): null {
  useInfiniteQuery(
    areasApi.list({ query: { siteId, limit: String(limits.largestPage) } }),
  );
  return null;
}

/** Keeps what Log service offers on the device, for the sites of the coming shifts. */
export function LogsBackground(): ReactElement {
  useQuery({ ...serviceLogsApi.types(), enabled: useMe().role !== 'client' });
  const siteIds = new Set(useClock()?.shifts.map(({ siteId }) => siteId));
  return (
    <>
      {[...siteIds].map(siteId => (
        <KeptAreas key={siteId} siteId={siteId} />
      ))}
    </>
  );
}

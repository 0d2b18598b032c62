import type { ReactElement } from 'react';
import { usePendingNotices } from '../../../services/messages';
import { Deferred } from '../../../shared/components/layout';
import type { NoticeCard } from './NoticeCard';

const loadCard = async (): Promise<typeof NoticeCard> =>
  (await import('./NoticeCard')).NoticeCard;

interface SiteNoticesProps {
  siteId: string;
}

/** A site's notices that this cleaner has yet to acknowledge. Usually none, which loads nothing. */
export function SiteNotices({ siteId }: SiteNoticesProps): ReactElement[] {
  return usePendingNotices(siteId).map(notice => (
    <Deferred
      key={notice.id}
      load={loadCard}
      props={{ notice }}
      fallback={null}
    />
  ));
}

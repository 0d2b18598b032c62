import type { ReactElement } from 'react';
import type { Thread } from '../../../../core/contract/threads.contract';
import { Avatar, IconTile } from '../../../shared/components/ui';
import { useThreadTitles } from '../hooks/useReader';

interface ThreadAvatarProps {
  thread: Thread;
  size?: number;
}

export function ThreadAvatar({
  thread,
  size,
}: ThreadAvatarProps): ReactElement {
  const titleFor = useThreadTitles();
  switch (thread.kind) {
    case 'crew':
      return (
        <IconTile round icon="map-marker-outline" tone="green" size={size} />
      );
    case 'group':
      return <IconTile round icon="account-group-outline" size={size} />;
    default:
      return <Avatar name={titleFor(thread)} size={size} />;
  }
}

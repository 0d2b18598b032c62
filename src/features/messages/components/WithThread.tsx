import type { ReactNode } from 'react';
import type { Thread } from '../../../../core/contract/threads.contract';
import { useThreadTexts } from '../../../i18n/texts/threads.texts';
import { isApiError } from '../../../services/api';
import { useThread } from '../../../services/messages';
import { openScreen } from '../../../services/navigation';
import { Page } from '../../../shared/components/layout';
import { Loaded } from '../../../shared/components/list';
import { BlankState } from '../../../shared/components/ui';

interface WithThreadProps {
  threadId: string;
  children: (thread: Thread) => ReactNode;
}

/** Unlike other data, a thread leaves the screen once its reader is removed from it. */
export function WithThread({ threadId, children }: WithThreadProps): ReactNode {
  const t = useThreadTexts();
  const query = useThread(threadId);
  if (!isApiError(query.error, 'not_found')) {
    return <Loaded query={query}>{children}</Loaded>;
  }
  return (
    <Page>
      <BlankState
        icon="message-off-outline"
        title={t('goneTitle')}
        hint={t('goneHint')}
        action={{
          label: t('toList'),
          variant: 'secondary',
          onPress: () => openScreen('Messages', { threadId: undefined }),
        }}
      />
    </Page>
  );
}

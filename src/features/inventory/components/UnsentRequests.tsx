import type { ReactElement } from 'react';
import { Column } from '../../../shared/components/layout';
import { RecordCard } from '../../../shared/components/list';
import type { useUnsentRequests } from '../hooks/useUnsentRequests';

interface UnsentRequestsProps {
  cards: ReturnType<typeof useUnsentRequests>;
}

export function UnsentRequests({
  cards,
}: UnsentRequestsProps): ReactElement | false {
  return (
    cards.length > 0 && (
      <Column gap="sm">
        {cards.map(({ id, ...card }) => (
          <RecordCard key={id} {...card} />
        ))}
      </Column>
    )
  );
}

import type { ReactElement } from 'react';
import type { TimeEntryDetail } from '../../../../core/contract/time-review.contract';
import { useEntryTexts } from '../../../i18n/texts/time-entry.texts';
import { useTimeReviewTexts } from '../../../i18n/texts/time-review.texts';
import { openScreen, useScreenParams } from '../../../services/navigation';
import { Page, Row, TwoColumns } from '../../../shared/components/layout';
import { Loaded } from '../../../shared/components/list';
import { Button } from '../../../shared/components/ui';
import { useIsWide } from '../../../shared/hooks';
import { EntryClaims } from '../components/entry/EntryClaims';
import { EntryHistory } from '../components/entry/EntryHistory';
import { EntryNotices } from '../components/entry/EntryNotices';
import { EntrySummary } from '../components/entry/EntrySummary';
import { PunchEvidence } from '../components/entry/PunchEvidence';
import { offersPlainApproval } from '../entry-facts';
import { useDecisions, useMayDecide } from '../hooks/useDecisions';
import { useTimeEntry } from '../hooks/useReviewQueries';
import { useOneTap } from '../hooks/useTapGuard';

interface EntryProps {
  entry: TimeEntryDetail;
}

function EntryActions({ entry }: EntryProps): ReactElement {
  const t = useEntryTexts();
  const list = useTimeReviewTexts();
  const { apply, askToVoid } = useDecisions(entry);
  const approval = useOneTap(() => apply({ kind: 'approve' }));
  return (
    <Row>
      <Button grow variant="danger" label={t('void')} onPress={askToVoid} />
      <Button
        grow
        variant="secondary"
        label={t('correct')}
        onPress={() => openScreen('CorrectTimeEntry', { entryId: entry.id })}
      />
      {offersPlainApproval(entry) && (
        <Button grow variant="green" label={list('approve')} {...approval} />
      )}
    </Row>
  );
}

function EntryPage({
  entry,
  onRefresh,
}: EntryProps & { onRefresh?: () => unknown }): ReactElement {
  const isWide = useIsWide();
  const isOpenToChange = useMayDecide()(entry) && entry.status !== 'void';
  const history = <EntryHistory history={entry.history} />;
  return (
    <Page
      width="wide"
      onRefresh={onRefresh}
      footer={isOpenToChange && <EntryActions entry={entry} />}
    >
      <TwoColumns
        first={
          <>
            <EntrySummary entry={entry} />
            <EntryNotices entry={entry} />
            {entry.claims.length > 0 && <EntryClaims entry={entry} />}
            {isWide && history}
          </>
        }
        second={
          <>
            <PunchEvidence entry={entry} />
            {!isWide && history}
          </>
        }
      />
    </Page>
  );
}

export function TimeEntryScreen(): ReactElement {
  const query = useTimeEntry(useScreenParams<'TimeEntry'>().entryId);
  return (
    <Loaded query={query}>
      {entry => <EntryPage entry={entry} onRefresh={query.refetch} />}
    </Loaded>
  );
}

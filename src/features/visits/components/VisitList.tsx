import type { ReactElement, ReactNode } from 'react';
import type { VisitListing } from '../../../../core/contract/visits.contract';
import { useVisitTexts } from '../../../i18n/texts/visits.texts';
import { RecordList, type ListQuery } from '../../../shared/components/list';
import {
  AppText,
  joinDetails,
  type BlankStateProps,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { standingOf, standingTones } from '../standing';
import { crewNames, tagsOf } from '../visit-words';
import { openVisit, VisitProgress, VisitTags } from './VisitParts';

interface VisitListProps {
  query: ListQuery<VisitListing>;
  items?: readonly VisitListing[];
  top: ReactNode;
  filters?: ReactNode;
  isFiltered?: boolean;
  countLabel: (count: number) => string;
  empty: BlankStateProps;
}

const drawProgress = (visit: VisitListing): ReactElement => (
  <VisitProgress visit={visit} />
);
const drawTags = (visit: VisitListing): ReactElement => (
  <VisitTags visit={visit} />
);

export function VisitList(list: VisitListProps): ReactElement {
  const t = useVisitTexts();
  const format = useFormat();
  const whenOf = ({
    scheduledStart,
    scheduledEnd,
    startedAt,
    endedAt,
  }: VisitListing): string =>
    joinDetails(
      format.relativeDay(scheduledStart),
      startedAt && endedAt
        ? format.timeRange(startedAt, endedAt)
        : format.timeRange(scheduledStart, scheduledEnd),
    );
  const activityOf = ({
    state,
    lastActivityAt,
  }: VisitListing): string | false =>
    state === 'in_progress' &&
    !!lastActivityAt &&
    t('lastActive', { time: format.time(lastActivityAt) });
  const twoLines = (
    first: string,
    second: string | false | null,
    isTitle?: boolean,
  ): ReactElement => (
    <>
      <AppText variant={isTitle ? 'strong' : 'body'}>{first}</AppText>
      {!!second && (
        <AppText variant="detail" ink="secondary">
          {second}
        </AppText>
      )}
    </>
  );
  return (
    <RecordList
      {...list}
      onOpen={openVisit}
      card={visit => ({
        icon: 'clipboard-check-outline',
        tone: standingTones[standingOf(visit)],
        title: visit.siteName,
        details: [whenOf(visit), crewNames(visit), activityOf(visit)],
        tags: tagsOf(visit),
        children: <VisitProgress visit={visit} />,
      })}
      columns={[
        {
          title: t('site'),
          flex: 3,
          cell: visit => twoLines(visit.siteName, visit.templateName, true),
        },
        {
          title: t('when'),
          flex: 4,
          cell: visit => twoLines(whenOf(visit), activityOf(visit)),
        },
        { title: t('crew'), flex: 2, cell: crewNames },
        {
          title: t('progress'),
          width: 210,
          cell: drawProgress,
        },
        {
          title: t('status'),
          width: 190,
          cell: drawTags,
        },
      ]}
    />
  );
}

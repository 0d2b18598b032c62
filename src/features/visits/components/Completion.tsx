import { useState, type ReactElement } from 'react';
import type { SiteHistory } from '../../../../core/contract/visits.contract';
import { useVisitTexts } from '../../../i18n/texts/visits.texts';
import { Column, Row } from '../../../shared/components/layout';
import { rowsOf } from '../../../shared/components/list';
import {
  AppText,
  Card,
  Divider,
  IconButton,
  joinDetails,
  MenuRow,
  RowGroup,
  StatusTag,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { ProgressLine } from '../../checklists';
import { useVisits } from '../hooks/useVisits';
import { standingOf, standingTones } from '../standing';
import { crewNames, tagsOf } from '../visit-words';
import { CompletionChart } from './CompletionChart';
import { openVisit } from './VisitParts';

interface DayVisitsProps {
  siteId: string;
  workday: string;
}

function DayVisits({ siteId, workday }: DayVisitsProps): ReactElement | null {
  const format = useFormat();
  const visits = rowsOf(useVisits({ siteId, from: workday, to: workday }).data);
  return visits.length === 0 ? null : (
    <RowGroup>
      {visits.map(visit => (
        <MenuRow
          key={visit.id}
          icon="clipboard-check-outline"
          tone={standingTones[standingOf(visit)]}
          label={crewNames(visit)}
          detail={joinDetails(
            format.dayTime(visit.startedAt ?? visit.scheduledStart),
            ...tagsOf(visit).map(({ label }) => label),
          )}
          onPress={() => openVisit(visit)}
        />
      ))}
    </RowGroup>
  );
}

interface CompletionProps {
  siteId: string;
  history: SiteHistory;
}

/** The chart, with the figures and visits of the day picked on it. */
export function Completion({ siteId, history }: CompletionProps): ReactElement {
  const t = useVisitTexts();
  const format = useFormat();
  const { days } = history;
  const [pickedDate, setPickedDate] = useState<string>();
  const picked =
    days.find(({ workday }) => workday === pickedDate) ?? days.at(-1);
  if (!picked) {
    return <AppText ink="secondary">{t('noHistory')}</AppText>;
  }
  const sumOf = (count: 'done' | 'total'): number =>
    days.reduce((sum, day) => sum + day[count], 0);
  const stepper = (step: -1 | 1): ReactElement => {
    const neighbour = days[days.indexOf(picked) + step];
    return (
      <IconButton
        variant="secondary"
        icon={step < 0 ? 'chevron-left' : 'chevron-right'}
        label={t(step < 0 ? 'previousDay' : 'nextDay')}
        disabled={!neighbour}
        onPress={() => setPickedDate(neighbour?.workday)}
      />
    );
  };
  return (
    <>
      <Card>
        <Column gap="lg">
          <Column gap="xs">
            <AppText variant="title">
              {/* Rounded down, so that 100% means everything. */}
              {t('percentDone', {
                percent: Math.floor(
                  (100 * sumOf('done')) / (sumOf('total') || 1),
                ),
              })}
            </AppText>
            <AppText variant="detail" ink="secondary">
              {t('daysComplete', {
                done: days.filter(({ done, total }) => done === total).length,
                count: days.length,
              })}
            </AppText>
          </Column>
          <CompletionChart
            history={history}
            picked={picked}
            onPick={({ workday }) => setPickedDate(workday)}
          />
          <Divider />
          <Row gap="md">
            {stepper(-1)}
            <Column grow gap="xs" aria-live="polite">
              <AppText variant="strong">{format.day(picked.workday)}</AppText>
              <Row>
                <ProgressLine progress={picked} variant="label" />
              </Row>
              {picked.missed > 0 && (
                <Row>
                  <StatusTag
                    tone="red"
                    label={t('nobodyCame', { count: picked.missed })}
                  />
                </Row>
              )}
            </Column>
            {stepper(1)}
          </Row>
        </Column>
      </Card>
      <DayVisits siteId={siteId} workday={picked.workday} />
    </>
  );
}

import type { ReactElement } from 'react';
import type { CrewMember } from '../../../../core/contract/visits.contract';
import { useChecklistTitles } from '../../../i18n/texts/checklist-titles.texts';
import { useVisitTexts } from '../../../i18n/texts/visits.texts';
import { openPath, openScreen } from '../../../services/navigation';
import { Column, Row } from '../../../shared/components/layout';
import {
  AppText,
  Button,
  Callout,
  Card,
  Divider,
  Fact,
  joinDetails,
} from '../../../shared/components/ui';
import { useFormat, useNow } from '../../../shared/hooks';
import { standingOf } from '../standing';
import { VisitProgress, VisitTags, type VisitProps } from './VisitParts';

export function VisitSummary({ visit }: VisitProps): ReactElement {
  const t = useVisitTexts();
  const titles = useChecklistTitles();
  const format = useFormat();
  const now = useNow();
  const { siteId, scheduledStart, scheduledEnd } = visit;

  function stayOf({ arrivedAt, leftAt }: CrewMember): string {
    if (!arrivedAt) {
      return t('notArrived');
    }
    return leftAt
      ? format.timeRange(arrivedAt, leftAt)
      : t('since', { time: format.time(arrivedAt) });
  }

  return (
    <>
      <Card>
        <Column>
          <Column gap="xs">
            <AppText variant="heading" level={2}>
              {visit.siteName}
            </AppText>
            <AppText variant="detail" ink="secondary">
              {joinDetails(
                format.day(scheduledStart),
                format.timeRange(scheduledStart, scheduledEnd),
                visit.templateName,
              )}
            </AppText>
          </Column>
          <VisitTags visit={visit} />
          <VisitProgress visit={visit} />
          <Divider />
          {visit.crew.map(member => (
            <Fact
              key={member.shiftId}
              label={member.name}
              value={stayOf(member)}
            />
          ))}
        </Column>
      </Card>
      {standingOf(visit) === 'away' && now < Date.parse(scheduledEnd) && (
        <Callout
          tone="amber"
          icon="coffee-outline"
          message={t('awayHint', { time: format.time(scheduledEnd) })}
        />
      )}
      <Row wrap>
        {visit.state === 'ended' && (
          <Button
            grow
            variant="secondary"
            icon="file-document-outline"
            label={t('serviceLog')}
            onPress={() => openPath(`service-logs/${visit.id}`)}
          />
        )}
        <Button
          grow
          variant="secondary"
          icon="chart-bar"
          label={titles('siteHistory')}
          onPress={() => openScreen('SiteHistory', { siteId })}
        />
      </Row>
    </>
  );
}

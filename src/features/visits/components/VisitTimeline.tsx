import { useState, type ReactElement } from 'react';
import type { Visit } from '../../../../core/contract/visits.contract';
import { wordingOf } from '../../../../core/rules/checklists/wording';
import { CLOCK_TOLERANCE_MS } from '../../../../core/rules/entries/punch-time';
import { useLanguage } from '../../../i18n';
import { useVisitTexts } from '../../../i18n/texts/visits.texts';
import { Column } from '../../../shared/components/layout';
import {
  AppText,
  Button,
  Card,
  joinDetails,
  StatusTag,
  Timeline,
  type TimelineStep,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { activityOf, type Happening } from '../activity';
import { areaNameIn, markOf, tooFastWords } from '../visit-words';
import { TickProof } from './TickProof';

const STEPS_AT_ONCE = 100;

interface VisitTimelineProps {
  visit: Visit;
}

export function VisitTimeline({ visit }: VisitTimelineProps): ReactElement {
  const t = useVisitTexts();
  const format = useFormat();
  const language = useLanguage();
  const [shownCount, setShownCount] = useState(STEPS_AT_ONCE);
  const activity = activityOf(visit);

  function describe(happening: Happening): Omit<TimelineStep, 'id' | 'when'> {
    switch (happening.kind) {
      case 'arrived':
        return { icon: 'login', tone: 'blue', title: t('arrived') };
      case 'left':
        return { icon: 'logout', tone: 'blue', title: t('left') };
      case 'scan': {
        const flag = tooFastWords(visit, happening.scan);
        return {
          icon: 'qrcode-scan',
          tone: flag ? 'red' : 'grey',
          title: t('scannedArea', {
            area: areaNameIn(visit, happening.scan.areaId),
          }),
          note: !!flag && <StatusTag label={flag} tone="red" icon="run-fast" />,
        };
      }
      case 'undo':
        return {
          icon: 'undo',
          tone: 'grey',
          title: t('undid', { item: wordingOf(happening.item, language) }),
        };
      case 'tick': {
        const { tick, item } = happening;
        const counts = item.tick?.id === tick.id;
        const waited =
          Date.parse(tick.receivedAt) - Date.parse(tick.doneAt) >
          CLOCK_TOLERANCE_MS;
        const remarks = joinDetails(
          item.areaId !== null && areaNameIn(visit, item.areaId),
          !counts && !tick.undoneAt && t('doubled'),
          waited && t('sentLater', { time: format.dayTime(tick.receivedAt) }),
        );
        return {
          ...markOf(tick),
          ...(!counts && { tone: 'grey' }),
          title: wordingOf(item, language),
          note: (
            <>
              {!!remarks && (
                <AppText variant="detail" ink="secondary">
                  {remarks}
                </AppText>
              )}
              <TickProof tick={tick} />
            </>
          ),
        };
      }
    }
  }

  return (
    <Card>
      <Column>
        <Timeline
          steps={activity.slice(0, shownCount).map((happening, at) => ({
            id: `${at}`,
            who: happening.who,
            when: format.time(happening.at),
            ...describe(happening),
          }))}
        />
        {activity.length > shownCount && (
          <Button
            variant="secondary"
            label={t('showMore')}
            onPress={() => setShownCount(shownCount + STEPS_AT_ONCE)}
          />
        )}
      </Column>
    </Card>
  );
}

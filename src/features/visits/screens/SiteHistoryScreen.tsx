import { useState, type ReactElement } from 'react';
import type { SiteHistory } from '../../../../core/contract/visits.contract';
import { wordingOf } from '../../../../core/rules/checklists/wording';
import { addDays, daysBetween } from '../../../../core/rules/dates';
import { useLanguage } from '../../../i18n';
import { useChecklistTexts } from '../../../i18n/texts/checklists.texts';
import { useVisitTexts } from '../../../i18n/texts/visits.texts';
import { useScreenParams } from '../../../services/navigation';
import { Page, Row, Section } from '../../../shared/components/layout';
import { FilterPills, Loaded } from '../../../shared/components/list';
import {
  AppText,
  MenuRow,
  RowGroup,
  StatusTag,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { useWorkday } from '../../../shared/hooks/useWorkday';
import { useSite } from '../../sites';
import { Completion } from '../components/Completion';
import { useSiteHistory } from '../hooks/useVisits';

const DAY_COUNTS = ['7', '30', '90', '365'];
/** An area that has waited longer than a weekly round stands out. */
const OVERDUE_AFTER_DAYS = 7;

interface HistoryProps {
  history: SiteHistory;
}

function MostMissed({ history: { mostMissed } }: HistoryProps): ReactElement {
  const t = useVisitTexts();
  const work = useChecklistTexts();
  const language = useLanguage();
  return (
    <Section title={t('mostMissed')}>
      {mostMissed.length === 0 ? (
        <AppText ink="secondary">{t('noneMissed')}</AppText>
      ) : (
        <RowGroup>
          {mostMissed.map(item => (
            <MenuRow
              key={item.itemId}
              label={wordingOf(item, language)}
              detail={item.areaName ?? work('noArea')}
              trailing={
                <StatusTag
                  label={t('missedOf', { missed: item.missed, due: item.due })}
                  tone="amber"
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

function LastDone({ history: { areas } }: HistoryProps): ReactElement {
  const t = useVisitTexts();
  const format = useFormat();
  const today = format.dateOf(Date.now());

  function ageTag(lastDoneAt: string | null): ReactElement {
    if (!lastDoneAt) {
      return <StatusTag label={t('neverDone')} tone="grey" />;
    }
    const count = daysBetween(format.dateOf(lastDoneAt), today);
    return (
      <StatusTag
        label={
          count > 1 ? t('daysAgo', { count }) : format.relativeDay(lastDoneAt)
        }
        tone={count > OVERDUE_AFTER_DAYS ? 'amber' : 'green'}
      />
    );
  }

  return (
    <Section title={t('lastDone')} hint={t('lastDoneHint')}>
      <RowGroup>
        {areas.map(({ id, name, lastDoneAt }) => (
          <MenuRow
            key={id}
            label={name}
            detail={lastDoneAt ? format.dayTime(lastDoneAt) : undefined}
            trailing={ageTag(lastDoneAt)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function SiteHistoryScreen(): ReactElement {
  const t = useVisitTexts();
  const { siteId } = useScreenParams<'SiteHistory'>();
  const site = useSite(siteId).data;
  const [dayCount, setDayCount] = useState('30');
  const to = useWorkday();
  const query = useSiteHistory(siteId, {
    from: addDays(to, 1 - Number(dayCount)),
    to,
  });
  return (
    <Page onRefresh={query.refetch}>
      <Row wrap spread>
        {site && (
          <AppText variant="heading" level={2}>
            {site.name}
          </AppText>
        )}
        <FilterPills
          choices={DAY_COUNTS.map(value => ({
            value,
            label: t('lastDays', { days: value }),
          }))}
          value={dayCount}
          onChange={setDayCount}
        />
      </Row>
      <Loaded inline query={query}>
        {history => (
          <>
            <Section title={t('completion')}>
              <Completion siteId={siteId} history={history} />
            </Section>
            {history.days.length > 0 && <MostMissed history={history} />}
            {history.areas.length > 0 && <LastDone history={history} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}

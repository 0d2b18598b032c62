import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Visit } from '../../../../core/contract/visits.contract';
import { groupByArea } from '../../../../core/rules/checklists/progress';
import { useVisitTexts } from '../../../i18n/texts/visits.texts';
import { useScreenParams } from '../../../services/navigation';
import { Loaded, RecordList } from '../../../shared/components/list';
import { SegmentedTabs } from '../../../shared/components/ui';
import { space } from '../../../theme';
import { AreaWork } from '../components/AreaWork';
import { VisitSummary } from '../components/VisitSummary';
import { VisitTimeline } from '../components/VisitTimeline';
import { useVisit } from '../hooks/useVisits';

const TABS = ['items', 'activity'] as const;

function VisitPage({ visit }: { visit: Visit }): ReactElement {
  const t = useVisitTexts();
  const [tab, setTab] = useState<(typeof TABS)[number]>('items');
  const parts =
    tab === 'items'
      ? groupByArea(visit.items).map(group => ({
          id: `area/${group.areaId}`,
          content: <AreaWork visit={visit} group={group} />,
        }))
      : [{ id: tab, content: <VisitTimeline visit={visit} /> }];
  return (
    <RecordList
      header={
        <>
          <VisitSummary visit={visit} />
          <SegmentedTabs
            tabs={TABS.map(value => ({ value, label: t(`tab_${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </>
      }
      items={parts}
      renderItem={({ content }) => <View style={styles.part}>{content}</View>}
      empty={{ icon: 'clipboard-outline', title: t('noItems') }}
    />
  );
}

export function VisitScreen(): ReactElement {
  const query = useVisit(useScreenParams<'Visit'>().visitId);
  return <Loaded query={query}>{visit => <VisitPage visit={visit} />}</Loaded>;
}

const styles = StyleSheet.create({
  part: { paddingTop: space.sm },
});

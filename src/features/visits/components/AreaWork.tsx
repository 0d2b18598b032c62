import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ChecklistItem } from '../../../../core/contract/checklists.contract';
import type { Visit } from '../../../../core/contract/visits.contract';
import {
  progressOf,
  type AreaGroup,
} from '../../../../core/rules/checklists/progress';
import { wordingOf } from '../../../../core/rules/checklists/wording';
import { useLanguage } from '../../../i18n';
import { useChecklistTexts } from '../../../i18n/texts/checklists.texts';
import { useVisitTexts } from '../../../i18n/texts/visits.texts';
import { openScreen } from '../../../services/navigation';
import { Column, Row, Section } from '../../../shared/components/layout';
import {
  AppText,
  Icon,
  joinDetails,
  MenuRow,
  RowGroup,
  StatusTag,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { space } from '../../../theme';
import { areaNameIn, markOf, tooFastWords } from '../visit-words';
import { TickProof } from './TickProof';

interface ItemLineProps {
  item: ChecklistItem;
  isOver: boolean;
}

function ItemLine({ item, isOver }: ItemLineProps): ReactElement {
  const t = useVisitTexts();
  const work = useChecklistTexts();
  const format = useFormat();
  const { tick } = item;
  const { icon, tone } = markOf(tick, isOver);
  return (
    <Row align="flex-start" gap="md" style={styles.line}>
      <Icon name={icon} size={22} ink={tone} />
      <Column grow gap="xs">
        <AppText>{wordingOf(item, useLanguage())}</AppText>
        <AppText variant="detail" ink={!tick && isOver ? 'red' : 'secondary'}>
          {tick
            ? joinDetails(
                tick.userName,
                format.time(tick.doneAt),
                tick.scannedAt !== null && work('scanned'),
              )
            : t(isOver ? 'notDone' : 'stillOpen')}
        </AppText>
        {item.oneOff && <StatusTag label={work('oneOff')} tone="blue" />}
        {tick && <TickProof tick={tick} />}
      </Column>
    </Row>
  );
}

interface AreaWorkProps {
  visit: Visit;
  group: AreaGroup<ChecklistItem>;
}

export function AreaWork({
  visit,
  group: { areaId, items },
}: AreaWorkProps): ReactElement {
  const t = useVisitTexts();
  const format = useFormat();
  const { done, total } = progressOf(items);
  const hurried = visit.scans.filter(
    scan => scan.areaId === areaId && scan.tooFast,
  );
  const isDamaged = items.some(({ tick }) => tick?.outcome === 'label_damaged');
  return (
    <Section
      title={areaNameIn(visit, areaId)}
      action={
        <StatusTag
          label={`${done}/${total}`}
          tone={done === total ? 'green' : 'grey'}
        />
      }
    >
      <RowGroup>
        {hurried.map(scan => (
          <MenuRow
            key={`${scan.userId}/${scan.scannedAt}`}
            icon="run-fast"
            tone="red"
            label={tooFastWords(visit, scan) ?? ''}
            detail={joinDetails(scan.userName, format.time(scan.scannedAt))}
          />
        ))}
        {items.map(item => (
          <ItemLine
            key={item.id}
            item={item}
            isOver={visit.state === 'ended'}
          />
        ))}
        {isDamaged && areaId !== null && (
          <MenuRow
            icon="printer-outline"
            tone="amber"
            label={t('newLabel')}
            onPress={() => openScreen('Area', { areaId })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingVertical: space.md },
});

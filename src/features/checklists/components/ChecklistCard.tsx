import { memo, useDeferredValue, type ReactElement } from 'react';
import type { Checklist } from '../../../../core/contract/checklists.contract';
import { progressOf } from '../../../../core/rules/checklists/progress';
import { useChecklistTitles } from '../../../i18n/texts/checklist-titles.texts';
import { useChecklistTexts } from '../../../i18n/texts/checklists.texts';
import { openScreen } from '../../../services/navigation';
import { Column, Row, Section } from '../../../shared/components/layout';
import { AppText, Button, Card, IconTile } from '../../../shared/components/ui';
import { useChecklist } from '../hooks/useChecklist';
import type { ShownItem } from '../shown-items';
import { ProgressLine } from './ProgressLine';

interface SummaryProps {
  list: Checklist;
  items: readonly ShownItem[];
}

const Summary = memo(function SummaryView({
  list,
  items,
}: SummaryProps): ReactElement {
  const t = useChecklistTexts();
  const titles = useChecklistTitles();
  const next = items.find(({ tick }) => !tick);
  const area =
    list.areas.find(({ id }) => id === next?.areaId)?.name ?? t('noArea');
  return (
    <Section title={titles('checklist')}>
      <Card>
        <Column>
          <Row>
            <IconTile
              icon="clipboard-check-outline"
              tone={next ? 'blue' : 'green'}
            />
            <Column grow gap="xs">
              <Row>
                <ProgressLine progress={progressOf(items)} />
              </Row>
              <AppText variant="detail" ink="secondary">
                {next ? t('next', { area }) : t('allDone')}
              </AppText>
            </Column>
          </Row>
          <Button
            large
            variant="secondary"
            icon="format-list-checks"
            label={t('open')}
            onPress={() => openScreen('Checklist', { shiftId: list.shiftId })}
          />
        </Column>
      </Card>
    </Section>
  );
});

interface ChecklistCardProps {
  shiftId: string;
}

export function ChecklistCard({
  shiftId,
}: ChecklistCardProps): ReactElement | null {
  const { list, items } = useChecklist(shiftId);
  // Today stays mounted beneath the checklist, where a tick must not wait for it.
  const shown = useDeferredValue(items);
  return list && shown.length > 0 ? (
    <Summary list={list} items={shown} />
  ) : null;
}

import type { ReactElement } from 'react';
import { useInventoryTitles } from '../../../i18n/texts/inventory-titles.texts';
import { useInventoryTexts } from '../../../i18n/texts/inventory.texts';
import { useScreenParams } from '../../../services/navigation';
import { Column, Page, Section } from '../../../shared/components/layout';
import { Loaded, RecordCard } from '../../../shared/components/list';
import {
  Callout,
  Card,
  Fact,
  MenuRow,
  RowGroup,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { useAmountWords } from '../hooks/useAmountWords';
import { useCount, useUndoCount } from '../hooks/useStock';
import { useVarianceTag } from '../hooks/useVarianceTag';

export function CountScreen(): ReactElement {
  const t = useInventoryTexts();
  const titles = useInventoryTitles();
  const f = useFormat();
  const amount = useAmountWords();
  const tagOf = useVarianceTag();
  const { countId } = useScreenParams<'Count'>();
  const undo = useUndoCount(countId);
  return (
    <Loaded query={useCount(countId)}>
      {count => (
        <Page width="form">
          {count.undone && (
            <Callout tone="grey" icon="undo" message={t('undone')} />
          )}
          <Card>
            <Column gap="sm">
              <Fact label={t('site')} value={count.siteName} />
              <Fact label={t('countedAt')} value={f.dayTime(count.countedAt)} />
              <Fact label={t('countedBy')} value={count.countedByName} />
            </Column>
          </Card>
          <Section title={titles('items')}>
            {count.lines.map(line => (
              <RecordCard
                key={line.itemId}
                icon="package-variant"
                title={line.itemName}
                details={[
                  t('expected', { amount: f.quantity(line.expected) }),
                  t('counted', { amount: amount(line.counted, line.unit) }),
                ]}
                status={tagOf(line.variance)}
              />
            ))}
          </Section>
          {!count.undone && (
            <RowGroup>
              <MenuRow icon="undo" label={t('undoCount')} onPress={undo} />
            </RowGroup>
          )}
        </Page>
      )}
    </Loaded>
  );
}

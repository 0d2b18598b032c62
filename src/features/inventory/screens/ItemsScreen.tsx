import { useState, type ReactElement } from 'react';
import type { SupplyItem } from '../../../../core/contract/supplies.contract';
import { useInventoryTexts } from '../../../i18n/texts/inventory.texts';
import { FilterPills, RecordList } from '../../../shared/components/list';
import { useDebounced, useFormat } from '../../../shared/hooks';
import { ItemDialog } from '../components/ItemDialog';
import { useSupplyItems } from '../hooks/useSupplies';

const SHOWN = ['current', 'archived'] as const;

export function ItemsScreen(): ReactElement {
  const t = useInventoryTexts();
  const f = useFormat();
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState<(typeof SHOWN)[number]>('current');
  const [editing, setEditing] = useState<{ item?: SupplyItem }>();
  const query = useSupplyItems({
    search: useDebounced(search),
    archived: shown === 'archived' ? 'true' : undefined,
  });
  const costOf = ({ unitCost = '0' }: SupplyItem): string => f.money(unitCost);
  return (
    <>
      <RecordList
        query={query}
        search={{
          value: search,
          onChange: setSearch,
          placeholder: t('searchItems'),
        }}
        action={{
          label: t('addItem'),
          icon: 'plus',
          onPress: () => setEditing({}),
        }}
        filters={
          <FilterPills
            value={shown}
            onChange={setShown}
            choices={SHOWN.map(value => ({ value, label: t(value) }))}
          />
        }
        countLabel={count => t('items', { count })}
        empty={
          shown === 'archived'
            ? { icon: 'archive-outline', title: t('noneArchived') }
            : {
                icon: 'spray-bottle',
                title: t('noItems'),
                hint: t('noItemsHint'),
              }
        }
        onOpen={item => setEditing({ item })}
        card={item => ({
          icon: 'spray-bottle',
          title: item.name,
          details: [`${costOf(item)} / ${item.unit}`],
        })}
        columns={[
          { title: t('item'), flex: 3, cell: item => item.name },
          { title: t('unit'), cell: item => item.unit },
          { title: t('unitCost'), align: 'right', cell: costOf },
        ]}
      />
      {editing && (
        <ItemDialog {...editing} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}

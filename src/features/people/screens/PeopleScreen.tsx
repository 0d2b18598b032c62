import type { ReactElement } from 'react';
import { usePeopleTexts } from '../../../i18n/texts/people.texts';
import {
  useScreenParams,
  useSetScreenParams,
} from '../../../services/navigation';
import { SegmentedTabs } from '../../../shared/components/ui';
import { CustomerDirectory, PeopleDirectory } from '../components/Directories';

const LISTS = ['employees', 'customers', 'contacts'] as const;

export function PeopleScreen(): ReactElement {
  const t = usePeopleTexts();
  const params = useScreenParams<'People'>();
  const setParams = useSetScreenParams<'People'>();
  const shown = LISTS.find(list => list === params.list) ?? 'employees';
  const tabs = (
    <SegmentedTabs
      tabs={LISTS.map(value => ({ value, label: t(value) }))}
      value={shown}
      onChange={list => setParams({ list })}
    />
  );
  return shown === 'customers' ? (
    <CustomerDirectory tabs={tabs} />
  ) : (
    <PeopleDirectory
      key={shown}
      tabs={tabs}
      role={shown === 'contacts' ? 'client' : 'employee'}
    />
  );
}

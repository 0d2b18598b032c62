import type { ReactElement } from 'react';
import type { WalkedArea } from '../../../../core/contract/bids.contract';
import { useBidTexts } from '../../../i18n/texts/bids.texts';
import { Column } from '../../../shared/components/layout';
import { Fact } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';

export function AreaLines({ areas }: { areas: WalkedArea[] }): ReactElement {
  const t = useBidTexts();
  const f = useFormat();
  return (
    <Column>
      {areas.map(({ name, sqft, freqPerWeek }, at) => (
        <Fact
          key={at}
          label={name}
          value={t('areaSize', {
            sqft: f.quantity(sqft),
            visits: f.quantity(freqPerWeek),
          })}
        />
      ))}
    </Column>
  );
}

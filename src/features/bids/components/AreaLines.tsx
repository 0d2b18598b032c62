import type { ReactElement } from 'react';
import type { WalkedArea } from '../../../../core/contract/bids.contract';
import { foldText } from '../../../../core/rules/search-text';
import { useBidTexts } from '../../../i18n/texts/bids.texts';
import { Column } from '../../../shared/components/layout';
import { Fact, joinDetails } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { areaTypes } from '../walkthrough-values';

export function AreaLines({ areas }: { areas: WalkedArea[] }): ReactElement {
  const t = useBidTexts();
  const f = useFormat();
  const labelOf = ({ name, type }: WalkedArea): string => {
    const known = areaTypes.find(each => each === type);
    const kind = known ? t(`type_${known}`) : type;
    return joinDetails(name, !foldText(name).includes(foldText(kind)) && kind);
  };
  return (
    <Column>
      {areas.map((area, at) => (
        <Fact
          key={at}
          label={labelOf(area)}
          value={t('areaSize', {
            sqft: f.quantity(area.sqft),
            visits: f.quantity(area.freqPerWeek),
          })}
        />
      ))}
    </Column>
  );
}

import { useState, type ReactElement } from 'react';
import { useAreaTexts } from '../../../i18n/texts/areas.texts';
import { openScreen } from '../../../services/navigation';
import { Row, Section } from '../../../shared/components/layout';
import { Loaded, rowsOf } from '../../../shared/components/list';
import {
  AppText,
  Button,
  MenuRow,
  RowGroup,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { useAreas, usePrintLabels } from '../hooks/useAreas';
import { AreaDialog } from './AreaDialog';

interface SiteAreasProps {
  siteId: string;
}

export function SiteAreas({ siteId }: SiteAreasProps): ReactElement {
  const t = useAreaTexts();
  const format = useFormat();
  const query = useAreas(siteId);
  const areas = rowsOf(query.data);
  const [isAdding, setAdding] = useState(false);
  const [print, isPrinting] = usePrintLabels('printSiteLabels', siteId);
  return (
    <Section title={t('areas')}>
      <Loaded inline query={query}>
        {() =>
          areas.length === 0 ? (
            <AppText ink="secondary">{t('noAreas')}</AppText>
          ) : (
            <RowGroup>
              {areas.map(({ id, name, sqft }) => (
                <MenuRow
                  key={id}
                  icon="qrcode"
                  label={name}
                  detail={
                    sqft ? `${format.quantity(sqft)} ${t('sqft')}` : undefined
                  }
                  onPress={() => openScreen('Area', { areaId: id })}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      <Row wrap>
        <Button
          variant="secondary"
          icon="plus"
          label={t('add')}
          onPress={() => setAdding(true)}
        />
        {areas.length > 0 && (
          <Button
            variant="secondary"
            icon="printer-outline"
            label={t('printAll')}
            busy={isPrinting}
            onPress={print}
          />
        )}
      </Row>
      {isAdding && (
        <AreaDialog siteId={siteId} onClose={() => setAdding(false)} />
      )}
    </Section>
  );
}

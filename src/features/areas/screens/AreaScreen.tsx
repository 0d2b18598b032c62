import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Area } from '../../../../core/contract/areas.contract';
import { searchWords } from '../../../../core/rules/search-text';
import { useAreaTexts } from '../../../i18n/texts/areas.texts';
import { sharePng } from '../../../services/files';
import { useScreenParams, useScreenTitle } from '../../../services/navigation';
import { Column, Page, Row } from '../../../shared/components/layout';
import { Loaded } from '../../../shared/components/list';
import {
  QrLabel,
  type QrLabelHandle,
} from '../../../shared/components/qr-label';
import {
  BlankState,
  Button,
  Card,
  MenuRow,
  RowGroup,
} from '../../../shared/components/ui';
import { useAction } from '../../../shared/hooks';
import { AreaDialog } from '../components/AreaDialog';
import {
  useArea,
  useAreaChanges,
  usePrintLabels,
  useSiteName,
} from '../hooks/useAreas';

function AreaPage({ area }: { area: Area }): ReactElement {
  const t = useAreaTexts();
  const { id, siteId, name, qrCode } = area;
  const siteName = useSiteName(siteId);
  const label = useRef<QrLabelHandle>(null);
  const [isEditing, setEditing] = useState(false);
  const { replaceCode, remove } = useAreaChanges(area);
  const [print, isPrinting] = usePrintLabels('printAreaLabel', id);
  const [share, isSharing] = useAction(async () => {
    if (label.current) {
      await sharePng(
        await label.current.toPng(),
        `${['label', ...searchWords(name)].join('-')}.png`,
      );
    }
  });

  if (area.removed || !qrCode) {
    return (
      <Page>
        <BlankState icon="qrcode-remove" title={t('removed')} />
      </Page>
    );
  }
  return (
    <Page width="form">
      <Card>
        <Column align="center">
          <View accessible role="img" aria-label={t('labelOf', { name })}>
            <QrLabel
              ref={label}
              code={qrCode}
              title={name}
              subtitle={siteName}
            />
          </View>
        </Column>
      </Card>
      <Row>
        <Button
          grow
          icon="printer-outline"
          label={t('print')}
          busy={isPrinting}
          onPress={print}
        />
        <Button
          grow
          variant="secondary"
          icon="share-variant-outline"
          label={t('share')}
          busy={isSharing}
          onPress={share}
        />
      </Row>
      <RowGroup>
        <MenuRow
          icon="pencil-outline"
          tone="grey"
          label={t('edit')}
          onPress={() => setEditing(true)}
        />
        <MenuRow
          icon="qrcode-edit"
          tone="amber"
          label={t('replace')}
          onPress={replaceCode}
        />
        <MenuRow
          icon="trash-can-outline"
          label={t('remove')}
          onPress={remove}
        />
      </RowGroup>
      {isEditing && (
        <AreaDialog
          siteId={siteId}
          area={area}
          onClose={() => setEditing(false)}
        />
      )}
    </Page>
  );
}

export function AreaScreen(): ReactElement {
  const query = useArea(useScreenParams<'Area'>().areaId);
  useScreenTitle(query.data?.name);
  return <Loaded query={query}>{area => <AreaPage area={area} />}</Loaded>;
}

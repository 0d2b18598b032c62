import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { QUANTITY_PLACES, varianceOf } from '../../../../core/rules/stock';
import { pluralOf } from '../../../../core/rules/supply-units';
import { numberOrNull } from '../../../../core/rules/typed-input';
import { useInventoryTitles } from '../../../i18n/texts/inventory-titles.texts';
import { useInventoryTexts } from '../../../i18n/texts/inventory.texts';
import type { SheetLine } from '../../../services/api/endpoints/inventory.api';
import { replaceScreen, useScreenParams } from '../../../services/navigation';
import {
  FormGroup,
  FormPage,
  TextField,
  type RouteForm,
} from '../../../shared/components/form';
import { Column, Page, Row } from '../../../shared/components/layout';
import { Loaded } from '../../../shared/components/list';
import { AppText, BlankState, StatusTag } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { useSite } from '../../sites';
import {
  useCountForm,
  useCountSheet,
  type CountValues,
  type OpenLine,
} from '../hooks/useCountForm';
import { useVarianceTag } from '../hooks/useVarianceTag';

interface CountFieldProps {
  form: RouteForm<CountValues>;
  line: OpenLine;
  at: number;
}

function CountField({ form, line, at }: CountFieldProps): ReactElement {
  const t = useInventoryTexts();
  const f = useFormat();
  const tagOf = useVarianceTag();
  const name = `counted.${at}` as const;
  const counted = numberOrNull(
    useWatch({ control: form.control, name }),
    QUANTITY_PLACES,
  );
  return (
    <Column gap="xs">
      <TextField
        form={form}
        name={name}
        kind="decimal"
        label={line.itemName}
        unit={pluralOf(line.unit)}
        onSubmitEditing={undefined}
      />
      <Row wrap aria-live="polite">
        <AppText variant="detail" ink="secondary">
          {t('expected', { amount: f.quantity(line.expected) })}
        </AppText>
        {line.was !== undefined && (
          <StatusTag
            tone="red"
            icon="alert-circle-outline"
            label={t('moved', { amount: f.quantity(line.was) })}
          />
        )}
        {counted !== null && (
          <StatusTag {...tagOf(varianceOf(counted, line.expected))} />
        )}
      </Row>
    </Column>
  );
}

interface CountFormProps {
  siteId: string;
  sheet: SheetLine[];
}

function CountForm({ siteId, sheet }: CountFormProps): ReactElement {
  const t = useInventoryTexts();
  const { form, lines } = useCountForm(siteId, sheet);
  return (
    <FormPage form={form} submitLabel={t('saveCount')}>
      <FormGroup
        title={useSite(siteId).data?.name ?? t('site')}
        hint={t('countHint')}
      >
        {lines.map((line, at) => (
          <CountField key={line.itemId} form={form} line={line} at={at} />
        ))}
      </FormGroup>
    </FormPage>
  );
}

export function NewCountScreen(): ReactElement {
  const t = useInventoryTexts();
  const titles = useInventoryTitles();
  const { siteId } = useScreenParams<'NewCount'>();
  return (
    <Loaded query={useCountSheet(siteId)}>
      {sheet =>
        sheet.length > 0 ? (
          <CountForm siteId={siteId} sheet={sheet} />
        ) : (
          <Page>
            <BlankState
              icon="spray-bottle"
              title={t('noItems')}
              hint={t('noItemsHint')}
              action={{
                label: titles('items'),
                onPress: () => replaceScreen('SupplyItems'),
              }}
            />
          </Page>
        )
      }
    </Loaded>
  );
}

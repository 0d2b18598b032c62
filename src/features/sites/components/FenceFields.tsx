import { useState, type ReactElement } from 'react';
import { Refusal } from '../../../../core/contract/refusal';
import { DEFAULT_RADIUS_M } from '../../../../core/contract/sites.contract';
import { numberOrNull } from '../../../../core/rules/typed-input';
import { readPosition } from '../../../../core/rules/typed-position';
import { useSiteTexts } from '../../../i18n/texts/sites.texts';
import { freshFix } from '../../../services/location';
import {
  FormGroup,
  TextField,
  type RouteForm,
} from '../../../shared/components/form';
import { FenceMap, type MapFence } from '../../../shared/components/map';
import { PermissionHelp } from '../../../shared/components/permissions';
import { Button, Callout } from '../../../shared/components/ui';
import { useAction, useFormat } from '../../../shared/hooks';
import { positionText, type SiteValues } from '../hooks/useSiteForm';

type Reading = Awaited<ReturnType<typeof freshFix>>;

interface FenceFieldsProps {
  form: RouteForm<SiteValues>;
}

function fenceOf({ position, radiusM }: SiteValues): MapFence | null {
  try {
    return {
      id: 'typed',
      ...readPosition(position),
      radiusM: numberOrNull(radiusM, 0) || DEFAULT_RADIUS_M,
    };
  } catch (error) {
    if (error instanceof Refusal) {
      return null;
    }
    throw error;
  }
}

export function FenceFields({ form }: FenceFieldsProps): ReactElement {
  const t = useSiteTexts();
  const format = useFormat();
  const [reading, setReading] = useState<Reading>();
  const [locate, isLocating] = useAction(async () => {
    const found = await freshFix();
    setReading(found);
    if ('fix' in found) {
      form.setValue('position', positionText(found.fix), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  });
  const fence = fenceOf(form.watch());

  function outcomeOf(found: Reading): ReactElement {
    if ('fix' in found) {
      return (
        <Callout
          tone="green"
          message={t('located', {
            distance: format.distance(found.fix.accuracyM),
          })}
        />
      );
    }
    return found.problem === 'denied' ? (
      <PermissionHelp permission="location" onRetry={locate} />
    ) : (
      <Callout tone="amber" message={t('notLocated')} />
    );
  }

  return (
    <FormGroup title={t('fence')} hint={t('fenceHint')}>
      <TextField
        form={form}
        name="position"
        label={t('position')}
        hint={t('positionHint')}
        placeholder="41.88, -87.63"
        autoCorrect={false}
        onChangeText={() => setReading(undefined)}
      />
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t('useMyLocation')}
        busy={isLocating}
        onPress={locate}
      />
      {reading && outcomeOf(reading)}
      <TextField
        form={form}
        name="radiusM"
        kind="whole"
        unit="m"
        label={t('radius')}
        hint={t('radiusHint')}
      />
      {fence && <FenceMap fences={[fence]} />}
    </FormGroup>
  );
}

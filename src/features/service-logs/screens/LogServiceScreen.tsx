import type { ReactElement } from 'react';
import { MOST_LOG_PHOTOS } from '../../../../core/contract/service-logs.contract';
import { serviceNameOf } from '../../../../core/rules/service-logs';
import { useLanguage } from '../../../i18n';
import { useLogTexts } from '../../../i18n/texts/service-logs.texts';
import { useScreenParams } from '../../../services/navigation';
import {
  ChoiceField,
  FormGroup,
  FormPage,
  TextField,
} from '../../../shared/components/form';
import { PhotoPicker } from '../../../shared/components/photos';
import { AppText } from '../../../shared/components/ui';
import { SiteField } from '../../sites';
import { useFences } from '../../timeclock';
import { AreaField } from '../components/AreaField';
import { useLogForm } from '../hooks/useLogForm';
import { useServiceTypes } from '../hooks/useServiceTypes';

export function LogServiceScreen(): ReactElement {
  const t = useLogTexts();
  const language = useLanguage();
  const givenId = useScreenParams<'LogService'>()?.siteId;
  const siteName = useFences().find(({ id }) => id === givenId)?.name;
  const types = useServiceTypes().data?.items ?? [];
  const form = useLogForm(givenId ? { id: givenId, label: '' } : null);
  const siteId = form.watch('siteId')?.id;
  const typeField = { form, name: 'type', label: t('type') } as const;
  return (
    <FormPage form={form} submitLabel={t('saveLog')}>
      <FormGroup title={siteName ?? t('service')}>
        {!givenId && (
          <SiteField
            form={form}
            name="siteId"
            onPick={() => form.setValue('areaId', null)}
          />
        )}
        {types.length > 0 ? (
          <ChoiceField
            {...typeField}
            choices={types.map(({ name, nameEs }) => ({
              value: name,
              label: serviceNameOf({ type: name, typeEs: nameEs }, language),
            }))}
          />
        ) : (
          <TextField {...typeField} />
        )}
        {!!siteId && <AreaField form={form} name="areaId" siteId={siteId} />}
        <PhotoPicker
          label={t('photos')}
          max={MOST_LOG_PHOTOS}
          photos={form.watch('photos')}
          onChange={photos =>
            form.setValue('photos', photos, { shouldDirty: true })
          }
        />
        <TextField
          optional
          form={form}
          name="note"
          kind="multiline"
          label={t('note')}
        />
      </FormGroup>
      <AppText variant="detail" ink="secondary">
        {t('clientSeesLog')}
      </AppText>
    </FormPage>
  );
}

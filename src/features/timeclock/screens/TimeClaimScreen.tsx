import type { ReactElement } from 'react';
import { claimKinds } from '../../../../core/contract/timeclock.contract';
import { useClockTexts } from '../../../i18n/texts/clock.texts';
import { useHoursTexts } from '../../../i18n/texts/hours.texts';
import { useScreenParams, useScreenTitle } from '../../../services/navigation';
import { FormPage, TextField } from '../../../shared/components/form';
import { DateTimeField, SelectField } from '../../../shared/components/pickers';
import { Callout, Card, joinDetails } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { LastTickChoice } from '../components/LastTickChoice';
import { useClaimForm } from '../hooks/useClaimForm';
import { useFences } from '../hooks/useClock';
import { useSpanWords } from '../hooks/useSpanWords';

export function TimeClaimScreen(): ReactElement {
  const t = useHoursTexts();
  const clock = useClockTexts();
  const format = useFormat();
  const spanWords = useSpanWords();
  const fences = useFences();
  const params = useScreenParams<'TimeClaim'>();
  const kind = claimKinds.find(each => each === params.kind) ?? 'not_punched';
  const { form, punch } = useClaimForm({ ...params, kind });
  useScreenTitle(clock(`claim_${kind}`));

  const isPunch = kind === 'no_location';
  const hasBothEnds = kind === 'not_punched' || kind === 'dispute';
  return (
    <FormPage
      form={form}
      submitLabel={t(isPunch ? `send_${punch.type}` : 'send')}
    >
      <Callout
        title={joinDetails(params.site, spanWords(params, true))}
        message={t(isPunch ? `about_${kind}_${punch.type}` : `about_${kind}`, {
          time: format.time(punch.at),
        })}
      />
      <Card>
        {(isPunch || kind === 'not_punched') && (
          <SelectField
            form={form}
            name="siteId"
            label={t('site')}
            disabled={isPunch && punch.type === 'out'}
            options={fences.map(({ id, name, address }) => ({
              id,
              label: name,
              detail: address,
            }))}
          />
        )}
        {hasBothEnds && (
          <>
            <DateTimeField form={form} name="start" label={t('start')} />
            <DateTimeField form={form} name="end" label={t('end')} />
          </>
        )}
        {kind === 'forgot_out' && !!params.shiftId && !!params.start && (
          <LastTickChoice
            shiftId={params.shiftId}
            start={params.start}
            onChoose={end => form.setValue('end', end, { shouldDirty: true })}
          />
        )}
        {kind === 'forgot_out' && (
          <DateTimeField
            optional
            form={form}
            name="end"
            label={t('left')}
            hint={t('leftHint')}
          />
        )}
        <TextField
          form={form}
          name="reason"
          kind="multiline"
          label={t('why')}
        />
      </Card>
    </FormPage>
  );
}

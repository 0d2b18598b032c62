import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { limits } from '../../../../core/contract/limits';
import { useBidTexts } from '../../../i18n/texts/bids.texts';
import {
  ChoiceField,
  FormGroup,
  SideBySide,
  TextField,
  type RouteForm,
} from '../../../shared/components/form';
import { Button, IconButton } from '../../../shared/components/ui';
import {
  areaTypes,
  blankArea,
  type WalkthroughValues,
} from '../walkthrough-values';

export function AreaFields({
  form,
}: {
  form: RouteForm<WalkthroughValues>;
}): ReactElement {
  const t = useBidTexts();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'areas',
  });
  const choices = areaTypes.map(value => ({
    value,
    label: t(`type_${value}`),
  }));
  return (
    <>
      {fields.map(({ id }, at) => (
        <FormGroup
          key={id}
          title={t('areaNumber', { number: at + 1 })}
          action={
            fields.length > 1 && (
              <IconButton
                icon="delete-outline"
                label={t('removeArea', { number: at + 1 })}
                onPress={() => remove(at)}
              />
            )
          }
        >
          <TextField
            form={form}
            name={`areas.${at}.name`}
            label={t('areaName')}
          />
          <ChoiceField
            form={form}
            name={`areas.${at}.type`}
            label={t('areaType')}
            choices={choices}
          />
          <SideBySide>
            <TextField
              form={form}
              name={`areas.${at}.sqft`}
              kind="whole"
              label={t('sqft')}
            />
            <TextField
              form={form}
              name={`areas.${at}.freqPerWeek`}
              kind="decimal"
              label={t('visits')}
            />
          </SideBySide>
        </FormGroup>
      ))}
      {fields.length < limits.listItems && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('addArea')}
          onPress={() =>
            append(blankArea(form.getValues('areas').at(-1)?.freqPerWeek))
          }
        />
      )}
    </>
  );
}

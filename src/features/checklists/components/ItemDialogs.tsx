import { useState, type ReactElement } from 'react';
import type { Area } from '../../../../core/contract/areas.contract';
import { checkInput } from '../../../../core/contract/check-input';
import { Refusal } from '../../../../core/contract/refusal';
import {
  templateItemInput,
  type TemplateItem,
} from '../../../../core/contract/templates.contract';
import { WEEKDAYS } from '../../../../core/rules/checklists/progress';
import {
  readySetNames,
  readySets,
  type ReadyItem,
} from '../../../../core/rules/checklists/ready-sets';
import { describeRefusal, useCommonTexts } from '../../../i18n';
import { useTemplateTexts } from '../../../i18n/texts/templates.texts';
import { newRecordId } from '../../../services/api';
import { Dialog } from '../../../shared/components/dialog';
import {
  ChoiceField,
  Labelled,
  SubmitButton,
  SwitchField,
  TextBox,
  TextField,
  useRouteForm,
} from '../../../shared/components/form';
import { Row } from '../../../shared/components/layout';
import { SelectField, type Picked } from '../../../shared/components/pickers';
import { Button, Pill, SwitchRow } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { linesOf } from '../template-draft';

interface AddItemsDialogProps {
  area: Area | undefined;
  onAdd: (items: TemplateItem[]) => void;
  onClose: () => void;
}

export function AddItemsDialog({
  area,
  onAdd,
  onClose,
}: AddItemsDialogProps): ReactElement {
  const t = useTemplateTexts();
  const [typed, setTyped] = useState('');
  const [qrRequired, setQrRequired] = useState(area !== undefined);
  const lines = linesOf(typed);
  const [problem] = lines.flatMap((text, at) =>
    (checkInput(templateItemInput, { text }).refusals ?? []).map(refusal =>
      t('lineProblem', { number: at + 1, problem: describeRefusal(refusal) }),
    ),
  );

  function add(): void {
    // A line that came from a ready set keeps its Spanish and its weekdays.
    const ready: ReadyItem[] = Object.values(readySets).flat();
    onAdd(
      lines.map(text => {
        const { textEs = null, weekdays = null } =
          ready.find(item => item.text === text) ?? {};
        return {
          id: newRecordId(),
          text,
          textEs,
          weekdays,
          instructions: null,
          areaId: area?.id ?? null,
          qrRequired,
          photoRequired: false,
        };
      }),
    );
    onClose();
  }

  return (
    <Dialog
      holdsInput
      title={t('addItems')}
      message={area?.name}
      onClose={onClose}
      footer={
        <Button
          label={t('addItems')}
          disabled={lines.length === 0 || problem !== undefined}
          onPress={add}
        />
      }
    >
      <TextBox
        kind="multiline"
        label={t('lines')}
        hint={t('linesHint')}
        error={problem}
        value={typed}
        onChangeText={setTyped}
      />
      <Labelled label={t('readySet')}>
        <Row wrap gap="sm">
          {readySetNames.map(name => (
            <Pill
              key={name}
              role="button"
              active={false}
              icon="plus"
              label={t(`set_${name}`)}
              onPress={() =>
                setTyped(
                  [
                    ...new Set([
                      ...lines,
                      ...readySets[name].map(({ text }) => text),
                    ]),
                  ].join('\n'),
                )
              }
            />
          ))}
        </Row>
      </Labelled>
      {area && (
        <SwitchRow
          label={t('qrRequired')}
          value={qrRequired}
          onChange={setQrRequired}
        />
      )}
    </Dialog>
  );
}

interface EditItemDialogProps {
  item: TemplateItem;
  areas: readonly Area[];
  /** Null removes the item. */
  onChange: (item: TemplateItem | null) => void;
  onClose: () => void;
}

export function EditItemDialog({
  item,
  areas,
  onChange,
  onClose,
}: EditItemDialogProps): ReactElement {
  const t = useTemplateTexts();
  const common = useCommonTexts();
  const format = useFormat();
  const options: Picked[] = areas.map(({ id, name }) => ({ id, label: name }));
  const form = useRouteForm({
    schema: templateItemInput,
    values: {
      ...item,
      textEs: item.textEs ?? '',
      instructions: item.instructions ?? '',
      weekdays: item.weekdays ?? WEEKDAYS,
      areaId: options.find(({ id }) => id === item.areaId) ?? null,
    },
    onSubmit: body => {
      if (body.qrRequired && !body.areaId) {
        throw new Refusal('qr_item_needs_area', { field: 'areaId' });
      }
      onChange({
        ...item,
        ...body,
        weekdays: WEEKDAYS.every(day => body.weekdays?.includes(day))
          ? null
          : (body.weekdays ?? null),
      });
    },
    onSaved: onClose,
  });
  return (
    <Dialog
      holdsInput
      title={t('editItem')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={common('done')} />}
    >
      <TextField form={form} name="text" label={t('text')} />
      <TextField form={form} name="textEs" label={t('textEs')} optional />
      <TextField
        form={form}
        name="instructions"
        kind="multiline"
        label={t('instructions')}
        optional
      />
      <SelectField
        form={form}
        name="areaId"
        label={t('area')}
        options={options}
        optional
      />
      <SwitchField form={form} name="qrRequired" label={t('qrRequired')} />
      <SwitchField
        form={form}
        name="photoRequired"
        label={t('photoRequired')}
      />
      <ChoiceField
        multiple
        form={form}
        name="weekdays"
        label={t('weekdays')}
        choices={WEEKDAYS.map(day => ({
          value: day,
          label: format.weekdayName(day, 'short'),
        }))}
      />
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={common('remove')}
        onPress={() => {
          onChange(null);
          onClose();
        }}
      />
    </Dialog>
  );
}

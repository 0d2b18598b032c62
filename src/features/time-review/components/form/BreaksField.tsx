import type { ReactElement } from 'react';
import { useEntryTexts } from '../../../../i18n/texts/time-entry.texts';
import {
  Labelled,
  SideBySide,
  useField,
} from '../../../../shared/components/form';
import { Column, Row } from '../../../../shared/components/layout';
import { TimeInput } from '../../../../shared/components/pickers';
import { Button, IconButton } from '../../../../shared/components/ui';
import type { TypedBreak } from '../../entry-values';
import type { EntryForm } from '../../hooks/useEntryForms';

interface BreaksFieldProps {
  form: EntryForm;
}

export function BreaksField({ form }: BreaksFieldProps): ReactElement {
  const t = useEntryTexts();
  const { value: breaks, onChange, error } = useField(form, 'breaks');
  const change = (at: number, part: Partial<TypedBreak>): void =>
    onChange(
      breaks.map((pause, own) => (own === at ? { ...pause, ...part } : pause)),
    );
  return (
    <Labelled label={t('breaks')} hideLabel error={error}>
      <Column>
        {breaks.map((pause, at) => {
          const number = at + 1;
          return (
            <Row key={at} align="flex-end" gap="xs">
              <Column grow>
                <SideBySide least={110}>
                  <TimeInput
                    label={t('breakStart', { number })}
                    value={pause.start}
                    onChange={start => change(at, { start })}
                  />
                  <TimeInput
                    label={t('breakEnd', { number })}
                    value={pause.end}
                    onChange={end => change(at, { end })}
                  />
                </SideBySide>
              </Column>
              <IconButton
                icon="close"
                label={t('removeBreak', { number })}
                onPress={() => onChange(breaks.filter((_, own) => own !== at))}
              />
            </Row>
          );
        })}
        <Button
          variant="secondary"
          icon="coffee-outline"
          label={t('addBreak')}
          onPress={() => onChange([...breaks, { start: '', end: '' }])}
        />
      </Column>
    </Labelled>
  );
}

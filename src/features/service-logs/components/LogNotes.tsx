import { useState, type ReactElement } from 'react';
import type { ServiceLog } from '../../../../core/contract/service-logs.contract';
import { useCommonTexts } from '../../../i18n';
import { useLogTexts } from '../../../i18n/texts/service-logs.texts';
import { useMe } from '../../../services/session';
import { Dialog } from '../../../shared/components/dialog';
import {
  SubmitButton,
  SwitchField,
  TextField,
} from '../../../shared/components/form';
import { Section } from '../../../shared/components/layout';
import {
  Button,
  Card,
  joinDetails,
  Timeline,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { useNoteForm } from '../hooks/useLogActions';

interface NoteDialogProps {
  logId: string;
  onClose: () => void;
}

function NoteDialog({ logId, onClose }: NoteDialogProps): ReactElement {
  const t = useLogTexts();
  const common = useCommonTexts();
  const form = useNoteForm(logId, onClose);
  return (
    <Dialog
      holdsInput
      title={t('addNote')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={common('save')} />}
    >
      <TextField
        form={form}
        name="text"
        kind="multiline"
        label={t('note')}
        hint={t('noteHint')}
      />
      <SwitchField form={form} name="visibleToClient" label={t('showClient')} />
    </Dialog>
  );
}

interface LogNotesProps {
  log: ServiceLog;
}

export function LogNotes({ log }: LogNotesProps): ReactElement | null {
  const t = useLogTexts();
  const format = useFormat();
  const isEmployee = useMe().role !== 'client';
  const [isAdding, setAdding] = useState(false);
  const hasNotes = log.annotations.length > 0;
  if (!hasNotes && !isEmployee) {
    return null;
  }
  return (
    <Section title={t('notes')}>
      {hasNotes && (
        <Card>
          <Timeline
            steps={log.annotations.map(({ visibleToClient, ...note }) => ({
              id: note.id,
              icon: visibleToClient ? 'message-text-outline' : 'lock-outline',
              tone: visibleToClient ? 'blue' : 'grey',
              title: note.userName,
              when: joinDetails(
                format.dayTime(note.stampedAt),
                isEmployee && t(visibleToClient ? 'clientSees' : 'internal'),
              ),
              note: note.text,
            }))}
          />
        </Card>
      )}
      {isEmployee && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('addNote')}
          onPress={() => setAdding(true)}
        />
      )}
      {isAdding && (
        <NoteDialog logId={log.id} onClose={() => setAdding(false)} />
      )}
    </Section>
  );
}

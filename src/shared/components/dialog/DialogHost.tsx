import {
  useCallback,
  useId,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { MenuRow, RowGroup } from '../ui/MenuRow';
import { DecisionDialog } from './DecisionDialog';
import { DialogFrame } from './DialogFrame';
import { hostQuestions, questionFor } from './questions';

interface DialogHostProps {
  inDialog?: boolean;
}

/** Shows what `confirm`, `askReason` and `chooseOne` ask. */
export function DialogHost({
  inDialog = false,
}: DialogHostProps): ReactElement | null {
  const host = useId();
  const question = useSyncExternalStore(
    useCallback(
      listener => hostQuestions(host, inDialog, listener),
      [host, inDialog],
    ),
    () => questionFor(host),
  );
  if (!question) {
    return null;
  }
  if (question.kind !== 'menu') {
    return (
      <DecisionDialog
        key={question.id}
        request={question}
        asksReason={question.kind === 'reason'}
        onAnswer={question.answer}
      />
    );
  }
  const { title, message, icon, choices, answer } = question;
  return (
    <DialogFrame {...{ title, message, icon }} onClose={() => answer(null)}>
      <RowGroup>
        {choices.map(({ value, ...row }) => (
          <MenuRow key={value} {...row} onPress={() => answer(value)} />
        ))}
      </RowGroup>
    </DialogFrame>
  );
}

import { useState, type ReactElement } from 'react';
import { describeRefusal, useCommonTexts } from '../../../i18n';
import { useKitTexts } from '../../../i18n/texts/kit.texts';
import { useAction } from '../../hooks/useAction';
import { ChoicePills } from '../form/ChoicePills';
import { TextBox } from '../form/TextBox';
import { Row } from '../layout/Stack';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { DialogFrame } from './DialogFrame';
import type { ReasonRequest } from './questions';

interface DecisionDialogProps {
  request: ReasonRequest;
  asksReason: boolean;
  onAnswer: (reason: string | null) => void;
}

/** Two equal buttons, with a box for the reason when one is asked. */
export function DecisionDialog({
  request,
  asksReason,
  onAnswer,
}: DecisionDialogProps): ReactElement {
  const common = useCommonTexts();
  const t = useKitTexts();
  const [typed, setTyped] = useState('');
  const [wasTried, setTried] = useState(false);
  const [refusal, setRefusal] = useState<string>();

  const { title, message, suggestions, optional, tone = 'red' } = request;
  const isApproval = tone === 'green';
  const { label = t('reason'), icon = isApproval ? 'check' : 'help' } = request;
  const reason = typed.trim();
  const lacksReason = asksReason && !optional && reason === '';

  const [agree, isBusy] = useAction(
    async () => {
      setTried(true);
      setRefusal(undefined);
      if (!lacksReason) {
        await request.action?.(reason);
        onAnswer(reason);
      }
    },
    error => setRefusal(describeRefusal(error)),
  );

  // An action under way will happen whatever is pressed, so it cannot be declined.
  const decline = (): void => (isBusy ? undefined : onAnswer(null));

  return (
    <DialogFrame
      {...{ title, message, icon, tone }}
      holdsInput={reason !== ''}
      onClose={decline}
      footer={
        <>
          {!!refusal && <Callout tone="red" message={refusal} />}
          <Row align="stretch">
            <Button
              grow
              variant="secondary"
              label={request.cancelLabel ?? common('cancel')}
              onPress={decline}
            />
            <Button
              grow
              variant={isApproval ? 'green' : 'primary'}
              label={request.confirmLabel ?? common('confirm')}
              busy={isBusy}
              onPress={agree}
            />
          </Row>
        </>
      }
    >
      {suggestions && (
        <ChoicePills
          hideLabel
          label={t('choose')}
          choices={suggestions.map(each => ({ value: each, label: each }))}
          value={typed}
          onChange={setTyped}
        />
      )}
      {asksReason && (
        <TextBox
          kind="multiline"
          label={label}
          optional={optional}
          value={typed}
          onChangeText={setTyped}
          error={
            wasTried && lacksReason
              ? describeRefusal({ code: 'required' })
              : undefined
          }
        />
      )}
    </DialogFrame>
  );
}

import { useState, type ReactElement } from 'react';
import { useBidTexts } from '../../../i18n/texts/bids.texts';
import { useScreenParams } from '../../../services/navigation';
import {
  FormGroup,
  FormPage,
  TextField,
} from '../../../shared/components/form';
import { Loaded } from '../../../shared/components/list';
import { Button, Callout } from '../../../shared/components/ui';
import { AreaFields } from '../components/AreaFields';
import { ProspectFields } from '../components/ProspectFields';
import { WalkthroughPhotos } from '../components/WalkthroughPhotos';
import { useWalkthrough } from '../hooks/useBids';
import {
  useWalkthroughForm,
  type WalkthroughStart,
} from '../hooks/useWalkthroughForm';
import { blankWalkthrough, valuesOfWalkthrough } from '../walkthrough-values';

function WalkthroughForm(start: WalkthroughStart): ReactElement {
  const t = useBidTexts();
  const { form, isRestored, discardDraft } = useWalkthroughForm(start);
  return (
    <FormPage
      keepsDraft
      form={form}
      submitLabel={start.purpose === 'edit' ? undefined : t('saveAndPrice')}
    >
      {isRestored && (
        <Callout tone="blue" icon="history" message={t('draftKept')}>
          <Button
            variant="secondary"
            label={t('discardDraft')}
            onPress={discardDraft}
          />
        </Callout>
      )}
      {start.purpose === 'newProspect' && <ProspectFields form={form} />}
      <AreaFields form={form} />
      <FormGroup title={t('notesAndPhotos')}>
        <TextField
          optional
          form={form}
          name="notes"
          kind="multiline"
          label={t('notes')}
        />
        <WalkthroughPhotos form={form} />
      </FormGroup>
    </FormPage>
  );
}

export function NewWalkthroughScreen(): ReactElement {
  const { prospectId } = useScreenParams<'NewWalkthrough'>();
  const [values] = useState(() => blankWalkthrough(prospectId));
  return (
    <WalkthroughForm
      purpose={prospectId ? 'newWalkthrough' : 'newProspect'}
      values={values}
    />
  );
}

export function EditWalkthroughScreen(): ReactElement {
  const query = useWalkthrough(
    useScreenParams<'EditWalkthrough'>().walkthroughId,
  );
  return (
    <Loaded query={query}>
      {walkthrough => (
        <WalkthroughForm
          purpose="edit"
          values={valuesOfWalkthrough(walkthrough)}
        />
      )}
    </Loaded>
  );
}

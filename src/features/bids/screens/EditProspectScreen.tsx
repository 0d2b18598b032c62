import type { ReactElement } from 'react';
import type { Prospect } from '../../../../core/contract/bids.contract';
import { useScreenParams } from '../../../services/navigation';
import { FormPage } from '../../../shared/components/form';
import { Loaded } from '../../../shared/components/list';
import { ProspectFields } from '../components/ProspectFields';
import { useProspect } from '../hooks/useBids';
import { useProspectForm } from '../hooks/useProspectActions';

function ProspectForm({ prospect }: { prospect: Prospect }): ReactElement {
  const form = useProspectForm(prospect);
  return (
    <FormPage form={form}>
      <ProspectFields form={form} />
    </FormPage>
  );
}

export function EditProspectScreen(): ReactElement {
  const query = useProspect(useScreenParams<'EditProspect'>().prospectId);
  return (
    <Loaded query={query}>
      {prospect => <ProspectForm prospect={prospect} />}
    </Loaded>
  );
}

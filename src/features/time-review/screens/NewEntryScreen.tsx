import type { ReactElement } from 'react';
import { instant } from '../../../../core/contract/fields';
import { useScreenParams } from '../../../services/navigation';
import { LoadingView } from '../../../shared/components/layout';
import { EntryFormPage } from '../components/form/EntryFormPage';
import { useNewEntryForm } from '../hooks/useEntryForms';
import { useNamedChoices } from '../hooks/useNamedChoices';

function NewEntry(given: Parameters<typeof useNewEntryForm>[0]): ReactElement {
  return <EntryFormPage form={useNewEntryForm(given)} />;
}

function instantOrBlank(text = ''): string {
  return instant().isValidSync(text) ? text : '';
}

export function NewEntryScreen(): ReactElement {
  const params = useScreenParams<'NewTimeEntry'>();
  const { employee, site, isLoading } = useNamedChoices(params);
  return isLoading ? (
    <LoadingView />
  ) : (
    <NewEntry
      userId={employee}
      siteId={site}
      start={instantOrBlank(params.start)}
      end={instantOrBlank(params.end)}
    />
  );
}

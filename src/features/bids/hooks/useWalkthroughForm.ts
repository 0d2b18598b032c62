import { useEffect, useState } from 'react';
import { bidsRoutes } from '../../../../core/contract/bids.contract';
import { useBidTexts } from '../../../i18n/texts/bids.texts';
import { bidsApi } from '../../../services/api/endpoints/bids.api';
import { goBack, replaceScreen } from '../../../services/navigation';
import { drafts, dropPhoto, uploadPhoto } from '../../../services/storage';
import { confirm } from '../../../shared/components/dialog';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import { createOrEdit } from '../create-or-edit';
import type { WalkthroughValues } from '../walkthrough-values';

const walkthroughSchema = bidsRoutes.createWalkthrough.body;
const withProspectSchema = walkthroughSchema.concat(
  bidsRoutes.createProspect.body,
);

export interface WalkthroughStart {
  purpose: 'newProspect' | 'newWalkthrough' | 'edit';
  values: WalkthroughValues;
}

interface WalkthroughForm {
  form: RouteForm<WalkthroughValues>;
  isRestored: boolean;
  discardDraft: () => void;
}

function draftKeyOf({ purpose, values }: WalkthroughStart): string {
  const owners = {
    newProspect: '',
    newWalkthrough: values.prospectId,
    edit: values.id,
  };
  return `walkthrough ${owners[purpose]}`;
}

async function saveProspect({
  prospectId: id,
  name,
  address,
}: WalkthroughValues): Promise<void> {
  await createOrEdit(
    () => bidsApi.createProspect({ body: { id, name, address } }),
    () => bidsApi.editProspect({ params: { id }, body: { name, address } }),
  );
}

export function useWalkthroughForm(start: WalkthroughStart): WalkthroughForm {
  const t = useBidTexts();
  const { purpose } = start;
  const key = draftKeyOf(start);
  const [draft, setDraft] = useState(() => drafts.get<WalkthroughValues>(key));

  function forgetDraft(): void {
    drafts.remove(key);
    form.getValues('keptPhotos').forEach(dropPhoto);
  }

  const form: RouteForm<WalkthroughValues> = useRouteForm({
    schema: purpose === 'newProspect' ? withProspectSchema : walkthroughSchema,
    values: draft ?? start.values,
    onSubmit: async ({ areas, photoUrls, notes }, values) => {
      const { id, prospectId } = values;
      // Emptied notes must clear the stored ones, even when the draft opened blank.
      const body = { areas, photoUrls, notes: notes ?? '' };
      const edit = (): Promise<unknown> =>
        bidsApi.editWalkthrough({ params: { id }, body });
      for (const photo of values.keptPhotos) {
        await uploadPhoto(photo);
      }
      if (purpose === 'newProspect') {
        await saveProspect(values);
      }
      await (purpose === 'edit'
        ? edit()
        : createOrEdit(
            () =>
              bidsApi.createWalkthrough({ body: { ...body, id, prospectId } }),
            edit,
          ));
      return id;
    },
    onSaved: walkthroughId => {
      forgetDraft();
      if (purpose === 'edit') {
        goBack();
      } else {
        replaceScreen('QuickBid', { walkthroughId });
      }
    },
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => name && drafts.set(key, values),
      }),
    [subscribe, key],
  );

  return {
    form,
    isRestored: !!draft,
    discardDraft: () =>
      confirm({
        icon: 'delete-outline',
        title: t('discardDraft'),
        message: t('discardMessage'),
        confirmLabel: t('discardDraft'),
        action: async () => {
          forgetDraft();
          form.reset(start.values);
          setDraft(undefined);
        },
      }),
  };
}

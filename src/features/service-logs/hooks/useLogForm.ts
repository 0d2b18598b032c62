import { useState } from 'react';
import { serviceLogsRoutes as routes } from '../../../../core/contract/service-logs.contract';
import { toIso } from '../../../../core/rules/durations';
import { useLogTexts } from '../../../i18n/texts/service-logs.texts';
import { newRecordId } from '../../../services/api';
import { logWrites } from '../../../services/api/endpoints/service-logs.api';
import { goBack } from '../../../services/navigation';
import { network } from '../../../services/network';
import { keepPhoto, type LocalPhoto } from '../../../services/storage';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import type { Picked } from '../../../shared/components/pickers';
import { toast } from '../../../shared/components/ui';
import { PUNCH_LANE } from '../../timeclock';

export interface LogValues {
  siteId: Picked | null;
  areaId: Picked | null;
  type: string;
  note: string;
  photos: LocalPhoto[];
}

/** Saving puts the log in the outbox, behind the clock-in that allows it. */
export function useLogForm(site: Picked | null): RouteForm<LogValues> {
  const t = useLogTexts();
  const [id] = useState(newRecordId);
  const values: LogValues = {
    siteId: site,
    areaId: null,
    type: '',
    note: '',
    photos: [],
  };
  return useRouteForm({
    schema: routes.createServiceLog.body,
    values,
    onSubmit: async (typed, { photos: picked }) => {
      const performedAt = toIso(Date.now());
      const photos = await Promise.all(picked.map(each => keepPhoto(each)));
      const photoUrls = photos.map(({ url }) => url);
      await logWrites.enqueue(
        { body: { ...typed, id, performedAt, photoUrls } },
        {
          lane: `service-log ${id}`,
          afterLanes: [PUNCH_LANE],
          display: { title: typed.type },
          photos,
        },
      );
    },
    onSaved: () => {
      toast(t(network.isOffline() ? 'loggedOffline' : 'logged'));
      goBack();
    },
  });
}

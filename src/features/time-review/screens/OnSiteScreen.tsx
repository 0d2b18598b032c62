import type { ReactElement } from 'react';
import { useTimeReviewTexts } from '../../../i18n/texts/time-review.texts';
import { openScreen } from '../../../services/navigation';
import { RecordList } from '../../../shared/components/list';
import { useEntryLook } from '../hooks/useEntryLook';
import { useOnSite } from '../hooks/useReviewQueries';

export function OnSiteScreen(): ReactElement {
  const t = useTimeReviewTexts();
  return (
    <RecordList
      query={useOnSite()}
      {...useEntryLook()}
      empty={{
        icon: 'weather-night',
        title: t('nobodyOnSite'),
        hint: t('emptyHint'),
      }}
      onOpen={({ id }) => openScreen('TimeEntry', { entryId: id })}
    />
  );
}

import type { ReactElement } from 'react';
import { useClockTitles } from '../../../i18n/texts/clock-titles.texts';
import { useTimeReviewTexts } from '../../../i18n/texts/time-review.texts';
import {
  openPath,
  openScreen,
  replaceScreen,
  TitleBarActions,
} from '../../../services/navigation';
import { Button, SegmentedTabs } from '../../../shared/components/ui';
import { useIsWide } from '../../../shared/hooks';
import { EmployeeFilter } from '../../people';
import { SiteFilter } from '../../sites';
import { useNamedChoices } from '../hooks/useNamedChoices';
import { useReviewCounts, type WhoAndWhere } from '../hooks/useReviewCounts';

interface TimeViewsProps extends WhoAndWhere {
  view: 'ReviewQueue' | 'TimePunches';
}

/** Switches between the queue and the list, keeping the person and the site. */
export function TimeViews({
  view,
  userId,
  siteId,
}: TimeViewsProps): ReactElement {
  const t = useTimeReviewTexts();
  const title = useClockTitles();
  const isWide = useIsWide();
  const filter = { userId, siteId };
  const count = useReviewCounts(filter)?.total;
  return (
    <>
      <TitleBarActions>
        <Button
          variant="quiet"
          icon="table-clock"
          iconOnly={!isWide}
          label={t('timesheets')}
          onPress={() => openPath('timesheets')}
        />
        <Button
          variant="plain"
          icon="plus"
          iconOnly={!isWide}
          label={title('addEntry')}
          onPress={() => openScreen('NewTimeEntry', filter)}
        />
      </TitleBarActions>
      <SegmentedTabs
        tabs={[
          { value: 'ReviewQueue', label: title('review'), count },
          { value: 'TimePunches', label: t('allPunches') },
        ]}
        value={view}
        onChange={next => next !== view && replaceScreen(next, filter)}
      />
    </>
  );
}

interface WhoAndWhereFiltersProps extends WhoAndWhere {
  onChange: (changes: WhoAndWhere) => void;
}

export function WhoAndWhereFilters({
  onChange,
  ...ids
}: WhoAndWhereFiltersProps): ReactElement {
  const { employee, site } = useNamedChoices(ids);
  return (
    <>
      <EmployeeFilter
        value={employee}
        onChange={picked => onChange({ userId: picked?.id })}
      />
      <SiteFilter
        value={site}
        onChange={picked => onChange({ siteId: picked?.id })}
      />
    </>
  );
}

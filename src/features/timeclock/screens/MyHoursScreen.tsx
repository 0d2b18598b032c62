import type { ReactElement } from 'react';
import { calendarDate } from '../../../../core/contract/fields';
import { firstDayOfWeek } from '../../../../core/rules/dates';
import { useHoursTexts } from '../../../i18n/texts/hours.texts';
import {
  useScreenParams,
  useSetScreenParams,
} from '../../../services/navigation';
import { SegmentedTabs } from '../../../shared/components/ui';
import { useCalendar } from '../../../shared/hooks';
import { useWorkday } from '../../../shared/hooks/useWorkday';
import {
  ChangeList,
  ClaimList,
  WeekList,
} from '../components/hours/HoursLists';
import { ReportButton } from '../components/hours/ReportButton';

const views = ['week', 'changes', 'reports'] as const;

export function MyHoursScreen(): ReactElement {
  const t = useHoursTexts();
  const params = useScreenParams<'MyHours'>();
  const setParams = useSetScreenParams<'MyHours'>();
  const today = useWorkday();
  const { weekStartsOn } = useCalendar();
  const view = views.find(each => each === params?.view) ?? 'week';
  const day =
    params?.week && calendarDate().isValidSync(params.week)
      ? params.week
      : today;

  const frame = {
    footer: <ReportButton />,
    top: (
      <SegmentedTabs
        tabs={views.map(value => ({ value, label: t(`view_${value}`) }))}
        value={view}
        onChange={next => setParams({ view: next })}
      />
    ),
  };
  if (view === 'week') {
    return (
      <WeekList
        {...frame}
        week={firstDayOfWeek(day, weekStartsOn)}
        onWeek={week => setParams({ week })}
      />
    );
  }
  return view === 'changes' ? (
    <ChangeList {...frame} />
  ) : (
    <ClaimList {...frame} />
  );
}

import type { ReactElement } from 'react';
import type { ManagerToday } from '../../../../../core/contract/time-review.contract';
import { toIso } from '../../../../../core/rules/durations';
import { useClockTitles } from '../../../../i18n/texts/clock-titles.texts';
import { useTimeReviewTexts } from '../../../../i18n/texts/time-review.texts';
import { openScreen } from '../../../../services/navigation';
import {
  AppText,
  Avatar,
  Button,
  joinDetails,
  MenuRow,
  RowGroup,
} from '../../../../shared/components/ui';
import { useFormat, useNow } from '../../../../shared/hooks';
import { secondsBetween } from '../../entry-facts';
import { useEntryWords } from '../../hooks/useEntryWords';
import { ShortList } from './ShortList';

interface OnSiteNowProps {
  today: ManagerToday;
}

export function OnSiteNow({
  today: { onSite, onSiteCount },
}: OnSiteNowProps): ReactElement {
  const t = useTimeReviewTexts();
  const titles = useClockTitles();
  const format = useFormat();
  const words = useEntryWords();
  const now = toIso(useNow());
  return (
    <ShortList
      title={titles('onSite')}
      items={onSite}
      whole={{ count: onSiteCount, open: () => openScreen('OnSite') }}
      action={
        <Button
          variant="plain"
          label={t('allPunches')}
          onPress={() => openScreen('TimePunches')}
        />
      }
    >
      {shown => (
        <RowGroup>
          {shown.length === 0 && (
            <MenuRow
              icon="weather-night"
              tone="grey"
              label={t('nobodyOnSite')}
            />
          )}
          {shown.map(entry => (
            <MenuRow
              key={entry.id}
              leading={
                <Avatar
                  name={entry.userName}
                  tone={entry.flags.length > 0 ? 'amber' : 'green'}
                />
              }
              label={entry.userName}
              detail={joinDetails(
                entry.siteName,
                words.times(entry),
                words.flags(entry),
              )}
              trailing={
                <AppText variant="strong" tabular>
                  {format.duration(secondsBetween(entry.start ?? now, now))}
                </AppText>
              }
              onPress={() => openScreen('TimeEntry', { entryId: entry.id })}
            />
          ))}
        </RowGroup>
      )}
    </ShortList>
  );
}

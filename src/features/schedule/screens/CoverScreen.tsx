import { useState, type ReactElement } from 'react';
import type { ShiftDetail } from '../../../../core/contract/schedule.contract';
import { useScheduleTexts } from '../../../i18n/texts/schedule.texts';
import { replaceScreen, useScreenParams } from '../../../services/navigation';
import { Page } from '../../../shared/components/layout';
import { Loaded, RecordList } from '../../../shared/components/list';
import {
  Avatar,
  BlankState,
  Button,
  Callout,
  IconButton,
} from '../../../shared/components/ui';
import { useDebounced, useFormat, useNow } from '../../../shared/hooks';
import { joinDetails } from '../../../shared/utils/join-details';
import { dial, usePerson } from '../../people';
import { useSendCover } from '../hooks/useShiftActions';
import { useFreeCleaners, useShift } from '../hooks/useShifts';
import { awaitsCover, wasWorked } from '../shift-look';

interface ShiftProps {
  shift: ShiftDetail;
}

function FreeCleaners({ shift }: ShiftProps): ReactElement {
  const t = useScheduleTexts();
  const format = useFormat();
  const [search, setSearch] = useState('');
  const send = useSendCover(shift);
  const absenteePhone = usePerson(shift.userId).data?.phone;
  return (
    <RecordList
      query={useFreeCleaners(shift.id, useDebounced(search))}
      keyOf={({ userId }) => userId}
      search={{
        value: search,
        onChange: setSearch,
        placeholder: t('searchFree'),
      }}
      header={
        <Callout
          tone="amber"
          title={t('noShow', { name: shift.userName })}
          message={joinDetails(
            shift.siteName,
            format.timeRange(shift.start, shift.end),
          )}
        >
          {!!absenteePhone && (
            <Button
              variant="secondary"
              icon="phone-outline"
              label={t('call', { name: shift.userName })}
              onPress={() => dial(absenteePhone)}
            />
          )}
        </Callout>
      }
      countLabel={count => t('freeCount', { count })}
      empty={{
        icon: 'account-clock-outline',
        title: t('nobodyFreeTitle'),
        hint: t('nobodyFreeHint'),
      }}
      card={cleaner => {
        const { name, phone } = cleaner;
        return {
          title: name,
          leading: <Avatar name={name} />,
          details: [
            t('thatWeek', {
              length: format.durationInWords(cleaner.weekSeconds),
            }),
          ],
          status: cleaner.knowsSite
            ? { label: t('knowsSite'), tone: 'green' }
            : undefined,
          tags: cleaner.addsOvertime
            ? [{ label: t('addsOvertime'), tone: 'amber' }]
            : [],
          trailing: (
            <>
              {!!phone && (
                <IconButton
                  icon="phone-outline"
                  label={t('call', { name })}
                  onPress={() => dial(phone)}
                />
              )}
              <Button
                variant="green"
                label={t('send')}
                spokenLabel={t('sendPerson', { name })}
                onPress={() => send(cleaner)}
              />
            </>
          ),
        };
      }}
    />
  );
}

function NoCoverNeeded({
  shift,
  now,
}: ShiftProps & { now: number }): ReactElement {
  const t = useScheduleTexts();
  function reason(): string {
    if (wasWorked(shift)) {
      return t('noCoverCame', { name: shift.userName });
    }
    if (shift.cover) {
      return t('coveredBy', { name: shift.cover.userName });
    }
    return t(now < Date.parse(shift.start) ? 'noCoverAhead' : 'noCoverEnded');
  }
  return (
    <Page>
      <BlankState
        icon="calendar-check-outline"
        title={t('noCoverTitle')}
        hint={reason()}
        action={{
          label: t('openShift'),
          onPress: () => replaceScreen('Shift', { shiftId: shift.id }),
        }}
      />
    </Page>
  );
}

export function CoverScreen(): ReactElement {
  const { shiftId } = useScreenParams<'CoverShift'>();
  const now = useNow();
  return (
    <Loaded query={useShift(shiftId)}>
      {shift =>
        awaitsCover(shift, now) ? (
          <FreeCleaners shift={shift} />
        ) : (
          <NoCoverNeeded shift={shift} now={now} />
        )
      }
    </Loaded>
  );
}

import type { ReactElement } from 'react';
import type { ShiftDetail } from '../../../../core/contract/schedule.contract';
import { useCommonTexts } from '../../../i18n';
import { useClockTexts } from '../../../i18n/texts/clock.texts';
import { useScheduleTexts } from '../../../i18n/texts/schedule.texts';
import {
  openScreen,
  replaceScreen,
  useScreenParams,
} from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { Page, Row } from '../../../shared/components/layout';
import { Loaded } from '../../../shared/components/list';
import {
  Avatar,
  Button,
  Callout,
  MenuRow,
  RowGroup,
} from '../../../shared/components/ui';
import { useFormat, useNow } from '../../../shared/hooks';
import { ShiftCard } from '../components/ShiftCard';
import { useDeleteShift } from '../hooks/useShiftActions';
import { useShift } from '../hooks/useShifts';
import { awaitsCover, wasWorked } from '../shift-look';

interface ShiftProps {
  shift: ShiftDetail;
}

function ManagerActions({ shift }: ShiftProps): ReactElement {
  const t = useScheduleTexts();
  const common = useCommonTexts();
  const { remove } = useDeleteShift(shift);
  const needsCover = awaitsCover(shift, useNow());
  const { id: shiftId, cover } = shift;
  const isOnRecord = wasWorked(shift) || !!cover;
  return (
    <>
      {needsCover && (
        <Callout tone="amber" title={t('noShow', { name: shift.userName })}>
          <Button
            label={t('cover')}
            icon="account-switch-outline"
            onPress={() => openScreen('CoverShift', { shiftId })}
          />
        </Callout>
      )}
      {cover && (
        <RowGroup>
          <MenuRow
            icon="account-switch-outline"
            tone="green"
            label={t('coveredBy', { name: cover.userName })}
            detail={t('coveredHint')}
            onPress={() => openScreen('Shift', { shiftId: cover.shiftId })}
          />
        </RowGroup>
      )}
      {wasWorked(shift) && <Callout tone="grey" message={t('workedNote')} />}
      {isOnRecord ? (
        shift.repeatWeekly && (
          <Button variant="danger" label={t('endRepeat')} onPress={remove} />
        )
      ) : (
        <Row>
          <Button
            grow
            variant="danger"
            icon="trash-can-outline"
            label={common('delete')}
            onPress={remove}
          />
          <Button
            grow
            variant={needsCover ? 'secondary' : 'primary'}
            icon="pencil-outline"
            label={common('edit')}
            onPress={() => replaceScreen('EditShift', { shiftId })}
          />
        </Row>
      )}
    </>
  );
}

function ReportWorked({ shift }: ShiftProps): ReactElement {
  const clock = useClockTexts();
  const { siteId, siteName: site, start, end } = shift;
  return (
    <Button
      variant="secondary"
      icon="clock-plus-outline"
      label={clock('claim_not_punched')}
      onPress={() =>
        openScreen('TimeClaim', {
          kind: 'not_punched',
          siteId,
          site,
          start,
          end,
        })
      }
    />
  );
}

function ShiftPage({ shift }: ShiftProps): ReactElement {
  const t = useScheduleTexts();
  const format = useFormat();
  const me = useMe();
  const { userId, siteId, templateName } = shift;
  const hasEnded = useNow() >= Date.parse(shift.end);
  return (
    <Page width="form">
      <ShiftCard shift={shift} showsDay />
      <RowGroup>
        <MenuRow
          leading={<Avatar name={shift.userName} size={36} />}
          label={shift.userName}
          onPress={() => openScreen('Person', { userId })}
        />
        <MenuRow
          icon="office-building-outline"
          label={shift.siteName}
          detail={shift.siteAddress}
          onPress={() => openScreen('Site', { siteId })}
        />
        {shift.repeatWeekly && (
          <MenuRow
            icon="repeat"
            label={t('weekly')}
            detail={shift.weekdays
              .map(day => format.weekdayName(day, 'short'))
              .join(', ')}
          />
        )}
        {!!templateName && (
          <MenuRow
            icon="format-list-checks"
            label={t('checklist')}
            detail={templateName}
          />
        )}
      </RowGroup>
      {userId === me.id && shift.status === 'missed' && hasEnded && (
        <ReportWorked shift={shift} />
      )}
      {me.role === 'manager' && <ManagerActions shift={shift} />}
    </Page>
  );
}

export function ShiftScreen(): ReactElement {
  const { shiftId } = useScreenParams<'Shift'>();
  return (
    <Loaded query={useShift(shiftId)}>
      {shift => <ShiftPage shift={shift} />}
    </Loaded>
  );
}

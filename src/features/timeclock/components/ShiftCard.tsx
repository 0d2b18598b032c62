import type { ReactElement, ReactNode } from 'react';
import type { ShiftStatus } from '../../../../core/contract/schedule.contract';
import { siteNamed } from '../../../../core/rules/clock/place';
import type { ClockStanding } from '../../../../core/rules/clock/standing';
import { useClockTexts } from '../../../i18n/texts/clock.texts';
import { useIsOffline } from '../../../services/network';
import { isWaiting } from '../../../services/outbox';
import { Column, Row } from '../../../shared/components/layout';
import {
  AppText,
  BlankState,
  Card,
  IconTile,
  joinDetails,
  StatusTag,
} from '../../../shared/components/ui';
import { useDebounced, useFormat, useIsWide } from '../../../shared/hooks';
import type { Tone } from '../../../theme';
import { useClockItems, useFences } from '../hooks/useClock';
import { useWhereabouts } from '../hooks/useWhereabouts';
import { SiteMap } from './SiteMap';

const statusTones: Record<ShiftStatus | 'due', Tone> = {
  scheduled: 'blue',
  due: 'amber',
  missed: 'red',
  in_progress: 'green',
  done: 'grey',
};

interface ShiftCardProps {
  standing: ClockStanding;
  /** The work of the open entry. It comes before the map, which matters less by then. */
  children?: ReactNode;
}

function ShiftTags({ standing }: ShiftCardProps): ReactElement {
  const t = useClockTexts();
  const format = useFormat();
  const { open, last, shift, now } = standing;
  const isUnsent = useClockItems().some(isWaiting);
  // Every punch passes through the outbox, and only one that lingers there is news.
  const lingers = useDebounced(isUnsent, 2_000);
  const isOffline = useIsOffline();
  const hasBegun = !!shift && Date.parse(shift.start) <= now;
  const status =
    shift?.status === 'scheduled' && hasBegun ? 'due' : shift?.status;
  return (
    <Row wrap>
      {open ? (
        <StatusTag
          tone="green"
          label={t('since', { time: format.time(open.start) })}
        />
      ) : (
        status && (
          <StatusTag tone={statusTones[status]} label={t(`status_${status}`)} />
        )
      )}
      {!open && last?.end && last.shiftId === shift?.id && (
        <StatusTag
          tone="grey"
          icon="logout"
          label={t('until', { time: format.time(last.end) })}
        />
      )}
      {!shift && <StatusTag tone="amber" label={t('unscheduled')} />}
      {isUnsent && (isOffline || lingers) && (
        <StatusTag tone="blue" icon="cellphone-check" label={t('unsent')} />
      )}
    </Row>
  );
}

/** The shift that is running or comes next, with its fence and the person's place. */
export function ShiftCard({
  standing,
  children,
}: ShiftCardProps): ReactElement {
  const t = useClockTexts();
  const format = useFormat();
  const isWide = useIsWide();
  const fences = useFences();
  const { fix, problem } = useWhereabouts(standing);
  const { open, shift, now } = standing;
  const subject = open ?? shift;
  if (!subject) {
    return (
      <Card flush>
        <BlankState
          icon="calendar-blank-outline"
          title={t('noShift')}
          hint={t('noShiftHint')}
        />
      </Card>
    );
  }
  const site = siteNamed(subject.siteId, standing, fences);
  const map = site && (
    <SiteMap
      site={site}
      fix={problem === 'stale' ? null : fix}
      height={isWide ? 220 : 170}
    />
  );
  return (
    <>
      <Card>
        <Row gap="md" align="flex-start">
          <IconTile
            icon="office-building-outline"
            tone={open ? 'green' : 'red'}
          />
          <Column gap="xs" grow>
            <AppText variant="heading" level={2}>
              {subject.siteName}
            </AppText>
            {shift && (
              <AppText variant="strong" ink="secondary">
                {joinDetails(
                  format.relativeDay(shift.start, now),
                  format.timeRange(shift.start, shift.end),
                )}
              </AppText>
            )}
            {site && (
              <AppText variant="detail" ink="secondary" selectable>
                {site.address}
              </AppText>
            )}
          </Column>
        </Row>
        <ShiftTags standing={standing} />
        {!open && map}
      </Card>
      {children}
      {open && map}
    </>
  );
}

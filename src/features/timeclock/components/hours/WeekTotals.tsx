import type { ReactElement } from 'react';
import type { Timesheet } from '../../../../../core/contract/timesheets.contract';
import { totalSeconds } from '../../../../../core/rules/hours/overtime';
import { useHoursTexts } from '../../../../i18n/texts/hours.texts';
import { Row } from '../../../../shared/components/layout';
import { AppText, Card, Divider, Fact } from '../../../../shared/components/ui';
import { useFormat } from '../../../../shared/hooks';

interface WeekTotalsProps {
  sheet: Timesheet;
}

export function WeekTotals({ sheet }: WeekTotalsProps): ReactElement {
  const t = useHoursTexts();
  const format = useFormat();
  const ifAny = (seconds: number): string | undefined =>
    seconds === 0 ? undefined : format.duration(seconds);
  const isPlain =
    sheet.regularSeconds === sheet.totalSeconds &&
    sheet.adjustments.length === 0;
  return (
    <Card>
      <Row spread accessible>
        <AppText variant="strong">{t('total')}</AppText>
        <AppText variant="figure" tabular>
          {format.duration(sheet.totalSeconds)}
        </AppText>
      </Row>
      {!isPlain && (
        <>
          <Divider />
          <Fact label={t('regular')} value={ifAny(sheet.regularSeconds)} />
          <Fact label={t('overtime')} value={ifAny(sheet.overtimeSeconds)} />
          <Fact label={t('double')} value={ifAny(sheet.doubleSeconds)} />
          {sheet.adjustments.map(each => (
            <Fact
              key={each.id}
              label={t('adjustment', {
                period: format.dayRange(each.periodFrom, each.periodTo),
              })}
              value={format.duration(totalSeconds(each))}
            />
          ))}
        </>
      )}
    </Card>
  );
}

import type { ReactElement } from 'react';
import type { User } from '../../../../core/contract/people.contract';
import { useScheduleTexts } from '../../../i18n/texts/schedule.texts';
import { goBack, useScreenParams } from '../../../services/navigation';
import { FormGroup, FormPage } from '../../../shared/components/form';
import { Page, Row } from '../../../shared/components/layout';
import { Loaded } from '../../../shared/components/list';
import { BlankState, Button } from '../../../shared/components/ui';
import { EmployeeField, usePerson } from '../../people';
import { useDeleteFutureShifts } from '../hooks/useShiftActions';
import { useHandOverForm } from '../hooks/useShiftForms';
import { useFutureShiftCount } from '../hooks/useShifts';

function HandOver({ person }: { person: User }): ReactElement {
  const t = useScheduleTexts();
  const form = useHandOverForm(person.id);
  const deleteAll = useDeleteFutureShifts(person.id);
  return (
    <Loaded query={useFutureShiftCount(person.id)}>
      {({ count }) =>
        count === 0 ? (
          <Page>
            <BlankState
              icon="calendar-check-outline"
              title={t('nothingToHandOver')}
            />
          </Page>
        ) : (
          <FormPage form={form} submitLabel={t('handOver')} keepsDraft>
            <FormGroup
              title={t('futureShifts', { name: person.name, count })}
              hint={t('handOverHint')}
            >
              <EmployeeField form={form} name="toUserId" label={t('giveTo')} />
            </FormGroup>
            <Row>
              <Button
                grow
                variant="secondary"
                label={t('decideLater')}
                onPress={goBack}
              />
              <Button
                grow
                variant="danger"
                label={t('deleteInstead')}
                onPress={deleteAll}
              />
            </Row>
          </FormPage>
        )
      }
    </Loaded>
  );
}

export function HandOverScreen(): ReactElement {
  const { userId } = useScreenParams<'HandOverShifts'>();
  return (
    <Loaded query={usePerson(userId)}>
      {person => <HandOver person={person} />}
    </Loaded>
  );
}

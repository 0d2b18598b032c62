import { useState, type ReactElement, type ReactNode } from 'react';
import type { Message } from '../../../../core/contract/messages.contract';
import type { ComplaintCase } from '../../../../core/contract/service-logs.contract';
import { useComplaintTexts } from '../../../i18n/texts/complaints.texts';
import { useLogTitles } from '../../../i18n/texts/service-log-titles.texts';
import { useScreenParams } from '../../../services/navigation';
import {
  FormGroup,
  FormPage,
  SwitchField,
  TextField,
} from '../../../shared/components/form';
import { Column, Page, Section } from '../../../shared/components/layout';
import { Loaded, rowsOf } from '../../../shared/components/list';
import { PhotoStrip } from '../../../shared/components/photos';
import { SelectField, type Picked } from '../../../shared/components/pickers';
import {
  AppText,
  Button,
  Callout,
  Card,
  joinDetails,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { siteOption, useSites } from '../../sites';
import { AreaField } from '../components/AreaField';
import { ComplaintCard } from '../components/ComplaintCard';
import { useComplaintCase, useComplaintForm } from '../hooks/useComplaints';

function QuotedMessage({ message }: { message: Message }): ReactElement {
  const t = useComplaintTexts();
  const format = useFormat();
  return (
    <Section title={t('message')}>
      <Card>
        <Column gap="sm">
          <AppText selectable>
            {message.deletedAt ? t('deleted') : message.text}
          </AppText>
          {!!message.photoUrl && <PhotoStrip sources={[message.photoUrl]} />}
          <AppText variant="detail" ink="muted">
            {joinDetails(message.senderName, format.dayTime(message.sentAt))}
          </AppText>
        </Column>
      </Card>
    </Section>
  );
}

interface TaskFormProps extends Pick<ComplaintCase, 'message' | 'customerId'> {
  onlySite: Picked | null;
  children: ReactNode;
}

function TaskForm({
  message,
  customerId,
  onlySite,
  children,
}: TaskFormProps): ReactElement {
  const t = useComplaintTexts();
  const titles = useLogTitles();
  const form = useComplaintForm(message, onlySite);
  const siteId = form.watch('siteId')?.id;
  return (
    <FormPage form={form} submitLabel={titles('complaint')}>
      {children}
      <FormGroup title={t('task')}>
        <SelectField
          form={form}
          name="siteId"
          label={t('site')}
          useItems={function useTheirSites(search) {
            return useSites({ customerId, search: search || undefined });
          }}
          optionOf={siteOption}
          onPick={() => form.setValue('areaId', null)}
        />
        {!!siteId && <AreaField form={form} name="areaId" siteId={siteId} />}
        <TextField form={form} name="text" kind="multiline" label={t('text')} />
        <TextField
          optional
          form={form}
          name="textEs"
          label={t('textEs')}
          hint={t('textEsHint')}
        />
        <TextField
          optional
          form={form}
          name="instructions"
          kind="multiline"
          label={t('instructions')}
        />
        {!!message.photoUrl && (
          <SwitchField form={form} name="withPhoto" label={t('withPhoto')} />
        )}
      </FormGroup>
      <Callout icon="camera-outline" message={t('promise')} />
    </FormPage>
  );
}

function CasePage({ message, customerId, items }: ComplaintCase): ReactElement {
  const t = useComplaintTexts();
  const sitesQuery = useSites({ customerId });
  const [firstSite, secondSite] = rowsOf(sitesQuery.data);
  // The form waits behind a button once there is a task, so that two managers don't add it twice.
  const [isAdding, setAdding] = useState(false);
  const history = (
    <>
      <QuotedMessage message={message} />
      {items.length > 0 && (
        <Section title={t('added')}>
          {items.map(item => (
            <ComplaintCard key={item.id} complaint={item} />
          ))}
        </Section>
      )}
    </>
  );
  return isAdding || items.length === 0 ? (
    <Loaded query={sitesQuery}>
      {() => (
        <TaskForm
          {...{ message, customerId }}
          onlySite={firstSite && !secondSite ? siteOption(firstSite) : null}
        >
          {history}
        </TaskForm>
      )}
    </Loaded>
  ) : (
    <Page width="form">
      {history}
      <Button
        variant="secondary"
        icon="plus"
        label={t('another')}
        onPress={() => setAdding(true)}
      />
    </Page>
  );
}

export function ComplaintScreen(): ReactElement {
  const query = useComplaintCase(useScreenParams<'Complaint'>().messageId);
  return <Loaded query={query}>{found => <CasePage {...found} />}</Loaded>;
}

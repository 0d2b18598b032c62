import type { ReactElement } from 'react';
import type { ServiceLog } from '../../../../core/contract/service-logs.contract';
import { useLogTexts } from '../../../i18n/texts/service-logs.texts';
import { openPath, useScreenParams } from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { Page, Row, Section } from '../../../shared/components/layout';
import { Loaded } from '../../../shared/components/list';
import { PhotoStrip } from '../../../shared/components/photos';
import { Button, Callout } from '../../../shared/components/ui';
import { openCompanyThread } from '../../messages';
import { LogNotes } from '../components/LogNotes';
import { RecordHead } from '../components/RecordHead';
import { RECORD_PHOTO_SIZE, VisitSections } from '../components/VisitSections';
import { useRelease, useSavePdf } from '../hooks/useLogActions';
import { useLog } from '../hooks/useLogs';

interface LogPageProps {
  log: ServiceLog;
  onRefresh: () => Promise<unknown>;
}

function LogPage({ log, onRefresh }: LogPageProps): ReactElement {
  const t = useLogTexts();
  const { role } = useMe();
  const [savePdf, isSaving] = useSavePdf(log);
  const release = useRelease(log.id);
  const isHeld = log.status === 'held';
  return (
    <Page
      width="form"
      onRefresh={onRefresh}
      footer={
        isHeld &&
        role === 'manager' && (
          <Button
            variant="green"
            icon="send-check-outline"
            label={t('release')}
            onPress={release}
          />
        )
      }
    >
      {isHeld && (
        <Callout
          tone="grey"
          icon="eye-off-outline"
          title={t('heldTitle')}
          message={t('heldHint')}
        />
      )}
      <RecordHead log={log} />
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon="file-pdf-box"
          label={t('savePdf')}
          busy={isSaving}
          onPress={savePdf}
        />
        {role === 'client' && (
          <Button
            grow
            variant="secondary"
            icon="message-text-outline"
            label={t('write')}
            onPress={openCompanyThread}
          />
        )}
        {role === 'manager' && log.visit && (
          <Button
            grow
            variant="secondary"
            icon="format-list-checks"
            label={t('openVisit')}
            onPress={() => openPath(`visits/${log.id}`)}
          />
        )}
      </Row>
      {role === 'client' && <LogNotes log={log} />}
      {!!log.visit?.total && <VisitSections visit={log.visit} />}
      {!log.visit && log.photoUrls.length > 0 && (
        <Section title={t('photos')}>
          <PhotoStrip sources={log.photoUrls} tileSize={RECORD_PHOTO_SIZE} />
        </Section>
      )}
      {role !== 'client' && <LogNotes log={log} />}
    </Page>
  );
}

export function LogScreen(): ReactElement {
  const query = useLog(useScreenParams<'ServiceLog'>().logId);
  return (
    <Loaded query={query}>
      {log => <LogPage log={log} onRefresh={query.refetch} />}
    </Loaded>
  );
}

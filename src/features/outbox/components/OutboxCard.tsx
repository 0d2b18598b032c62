import type { ReactElement } from 'react';
import { describeRefusal, useCommonTexts } from '../../../i18n';
import { useOutboxTexts } from '../../../i18n/texts/outbox.texts';
import { installedFeatures } from '../../../services/navigation';
import {
  outbox,
  useUploadProgress,
  type OutboxItem,
} from '../../../services/outbox';
import { confirm } from '../../../shared/components/dialog';
import { Row } from '../../../shared/components/layout';
import { RecordCard } from '../../../shared/components/list';
import {
  Button,
  Callout,
  ProgressBar,
  toastRefusal,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';

interface OutboxCardProps {
  item: OutboxItem;
}

export function OutboxCard({ item }: OutboxCardProps): ReactElement {
  const t = useOutboxTexts();
  const common = useCommonTexts();
  const format = useFormat();
  const progress = useUploadProgress(item.id);
  const kind = installedFeatures()
    .map(feature => feature.queuedKinds?.[item.kind])
    .find(Boolean);
  const photoCount = item.photos.length;

  const discard = (): Promise<boolean> =>
    confirm({
      icon: 'trash-can-outline',
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      action: () => outbox.discard(item.id),
    });

  return (
    <RecordCard
      icon={kind?.icon ?? 'cloud-upload-outline'}
      tone={item.refusal ? 'red' : 'amber'}
      title={kind?.label(item) ?? t('item')}
      details={[
        (item.display as { title?: string } | undefined)?.title,
        photoCount > 0 && t('photos', { count: photoCount }),
        format.dayTime(item.createdAt),
      ]}
    >
      {progress !== undefined && (
        <ProgressBar
          done={Math.round(progress * 100)}
          total={100}
          label={t('upload')}
        />
      )}
      {item.refusal && (
        <>
          <Callout tone="red" message={describeRefusal(item.refusal)} />
          <Row>
            <Button
              grow
              variant="danger"
              label={t('discard')}
              onPress={discard}
            />
            <Button
              grow
              variant="secondary"
              label={common('retry')}
              onPress={() => outbox.retry(item.id).catch(toastRefusal)}
            />
          </Row>
        </>
      )}
    </RecordCard>
  );
}

import type { ReactElement } from 'react';
import type { Tick } from '../../../../core/contract/checklists.contract';
import { reasonIn } from '../../../../core/rules/standard-reasons';
import { useLanguage } from '../../../i18n';
import { useChecklistTexts } from '../../../i18n/texts/checklists.texts';
import { PhotoStrip } from '../../../shared/components/photos';
import { AppText, StatusTag } from '../../../shared/components/ui';

interface TickProofProps {
  tick: Tick;
}

/** A tick's reason, its damaged label and its photos. */
export function TickProof({
  tick: { outcome, reason, photoUrl, labelPhotoUrl },
}: TickProofProps): ReactElement {
  const t = useChecklistTexts();
  const language = useLanguage();
  return (
    <>
      {outcome === 'skipped' && (
        <AppText variant="label" ink="amber">
          {t('skipped', { reason: reasonIn(language, reason ?? '') })}
        </AppText>
      )}
      {outcome === 'label_damaged' && (
        <StatusTag label={t('damaged')} tone="amber" icon="qrcode-remove" />
      )}
      <PhotoStrip
        sources={[...new Set([photoUrl, labelPhotoUrl])].filter(
          url => url !== null,
        )}
      />
    </>
  );
}

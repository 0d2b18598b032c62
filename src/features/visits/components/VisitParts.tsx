import type { ReactElement } from 'react';
import type { VisitListing } from '../../../../core/contract/visits.contract';
import { useVisitTexts } from '../../../i18n/texts/visits.texts';
import { openScreen } from '../../../services/navigation';
import { Row } from '../../../shared/components/layout';
import { AppText, StatusTag } from '../../../shared/components/ui';
import { ProgressLine } from '../../checklists';
import { tagsOf } from '../visit-words';

export interface VisitProps {
  visit: VisitListing;
}

/** Until a visit begins there is only its site to show. */
export function openVisit({ visitId, siteId }: VisitListing): void {
  if (visitId) {
    openScreen('Visit', { visitId });
  } else {
    openScreen('Site', { siteId });
  }
}

export function VisitTags({ visit }: VisitProps): ReactElement {
  return (
    <Row wrap gap="xs">
      {tagsOf(visit).map(tag => (
        <StatusTag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}

export function VisitProgress({
  visit: { progress },
}: VisitProps): ReactElement {
  const t = useVisitTexts();
  return progress.total > 0 ? (
    <Row>
      <ProgressLine progress={progress} variant="label" />
    </Row>
  ) : (
    <AppText variant="detail" ink="muted">
      {t('noChecklist')}
    </AppText>
  );
}

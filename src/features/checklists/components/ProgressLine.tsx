import type { ReactElement } from 'react';
import type { Progress } from '../../../../core/rules/checklists/progress';
import { useChecklistTexts } from '../../../i18n/texts/checklists.texts';
import { Column } from '../../../shared/components/layout';
import {
  AppText,
  joinDetails,
  ProgressBar,
} from '../../../shared/components/ui';

interface ProgressLineProps {
  progress: Progress;
  variant?: 'strong' | 'label';
}

export function ProgressLine({
  progress: { done, total, skipped },
  variant = 'strong',
}: ProgressLineProps): ReactElement {
  const t = useChecklistTexts();
  const words = joinDetails(
    t('progress', { done, total }),
    skipped > 0 && t('skippedCount', { count: skipped }),
  );
  return (
    <Column gap={variant === 'strong' ? 'sm' : 'xs'} grow>
      <AppText variant={variant}>{words}</AppText>
      <ProgressBar done={done} total={total} label={words} />
    </Column>
  );
}

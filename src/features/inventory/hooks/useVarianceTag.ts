import { useInventoryTexts } from '../../../i18n/texts/inventory.texts';
import type { StatusTagProps } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';

export function useVarianceTag(): (variance: number) => StatusTagProps {
  const t = useInventoryTexts();
  const f = useFormat();
  return variance => ({
    label: t('variance', { amount: f.signed(variance) }),
    tone: variance === 0 ? 'green' : 'amber',
  });
}

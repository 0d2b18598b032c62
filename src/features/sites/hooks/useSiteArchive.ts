import type { SiteListing } from '../../../../core/contract/sites.contract';
import { useSiteTexts } from '../../../i18n/texts/sites.texts';
import { sitesApi } from '../../../services/api/endpoints/sites.api';
import { confirm } from '../../../shared/components/dialog';
import { toast } from '../../../shared/components/ui';
import { useAction } from '../../../shared/hooks';

/** Archives a site after asking, or restores an archived one. */
export function useSiteArchive({
  id,
  name,
  archived,
}: SiteListing): () => void {
  const t = useSiteTexts();
  const toggle = (): Promise<unknown> =>
    sitesApi.edit({ params: { id }, body: { archived: !archived } });
  const [run] = useAction(async () => {
    if (archived) {
      await toggle();
      toast(t('restored'));
    } else {
      await confirm({
        icon: 'archive-outline',
        title: t('archiveTitle', { name }),
        message: t('archiveMessage'),
        confirmLabel: t('archive'),
        action: toggle,
      });
    }
  });
  return run;
}

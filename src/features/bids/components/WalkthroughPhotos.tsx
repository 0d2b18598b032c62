import type { ReactElement } from 'react';
import { MOST_WALKTHROUGH_PHOTOS } from '../../../../core/contract/bids.contract';
import { useBidTexts } from '../../../i18n/texts/bids.texts';
import {
  dropPhoto,
  keepPhoto,
  type LocalPhoto,
} from '../../../services/storage';
import { useField, type RouteForm } from '../../../shared/components/form';
import { PhotoPicker } from '../../../shared/components/photos';
import { useAction } from '../../../shared/hooks';
import type { WalkthroughValues } from '../walkthrough-values';

/** Each photo goes to disk as it is picked, so that the draft can name it. */
export function WalkthroughPhotos({
  form,
}: {
  form: RouteForm<WalkthroughValues>;
}): ReactElement {
  const t = useBidTexts();
  const { value, onChange, error } = useField(form, 'photoUrls');
  const [change] = useAction(async (photos: (string | LocalPhoto)[]) => {
    const urls = photos.filter(photo => typeof photo === 'string');
    const added = await Promise.all(
      photos.filter(photo => typeof photo !== 'string').map(keepPhoto),
    );
    const kept = form.getValues('keptPhotos');
    form.setValue('keptPhotos', [
      ...kept.filter(({ url }) => urls.includes(url)),
      ...added,
    ]);
    onChange([...urls, ...added.map(({ url }) => url)]);
    await Promise.all(
      kept.filter(({ url }) => !urls.includes(url)).map(dropPhoto),
    );
  });
  return (
    <PhotoPicker
      label={t('photos')}
      photos={value}
      onChange={change}
      max={MOST_WALKTHROUGH_PHOTOS}
      error={error}
    />
  );
}

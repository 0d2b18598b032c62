import type { ReactElement } from 'react';
import { useDeviceTexts } from '../../../i18n/texts/device.texts';
import type { LocalPhoto } from '../../../services/storage';
import { Column, Row } from '../layout';
import { AppText, Button, Callout } from '../ui';
import type { PhotoSource } from './PhotoImage';
import { PhotoStrip } from './PhotoStrip';
import { usePhotoChooser } from './usePhotoChooser';

interface PhotoPickerProps<Photo extends PhotoSource> {
  label: string;
  photos: readonly Photo[];
  onChange: (photos: (Photo | LocalPhoto)[]) => void;
  max: number;
  error?: string;
}

export function PhotoPicker<Photo extends PhotoSource>({
  label,
  photos,
  onChange,
  max,
  error,
}: PhotoPickerProps<Photo>): ReactElement {
  const t = useDeviceTexts();
  const room = max - photos.length;
  const { choose, busy, problem } = usePhotoChooser(
    picked => onChange([...photos, ...picked].slice(0, max)),
    room,
  );
  const message = problem ?? error;

  return (
    <Column gap="sm">
      <Row spread>
        <AppText variant="label">{label}</AppText>
        <AppText variant="detail" ink="muted">
          {t('photoCount', { number: photos.length, total: max })}
        </AppText>
      </Row>
      <PhotoStrip
        sources={photos}
        tileSize={96}
        onRemove={index => onChange(photos.filter((_, at) => at !== index))}
      />
      {room > 0 && (
        <Row>
          <Button
            grow
            variant="secondary"
            icon="camera-outline"
            label={t('takePhoto')}
            busy={busy}
            onPress={() => choose('camera')}
          />
          <Button
            grow
            variant="secondary"
            icon="image-multiple-outline"
            label={t('choosePhoto')}
            busy={busy}
            onPress={() => choose('library')}
          />
        </Row>
      )}
      {!!message && <Callout tone="red" message={message} />}
    </Column>
  );
}

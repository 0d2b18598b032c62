import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ChecklistArea } from '../../../../core/contract/checklists.contract';
import { Refusal } from '../../../../core/contract/refusal';
import { wordingOf } from '../../../../core/rules/checklists/wording';
import { describeRefusal, useLanguage } from '../../../i18n';
import { useChecklistTexts } from '../../../i18n/texts/checklists.texts';
import { Dialog } from '../../../shared/components/dialog';
import { usePhotoChooser } from '../../../shared/components/photos';
import { QrScanner } from '../../../shared/components/scanner';
import { Button, Callout } from '../../../shared/components/ui';
import type { ChecklistWork } from '../hooks/useChecklistWork';

interface StepDialogProps {
  work: ChecklistWork;
  areas: readonly ChecklistArea[];
}

function ScanStep({ work }: Pick<StepDialogProps, 'work'>): ReactElement {
  const t = useChecklistTexts();
  const [isWrong, setWrong] = useState(false);
  const isAccepted = useRef(false);
  const item = work.step?.item;

  function take(text: string): void {
    if (!isAccepted.current) {
      isAccepted.current = work.takeCode(text);
      setWrong(!isAccepted.current);
    }
  }

  return (
    <>
      {isWrong && (
        <View role="alert">
          <Callout
            tone="red"
            icon="alert-circle-outline"
            message={describeRefusal(new Refusal('wrong_area_code'))}
          />
        </View>
      )}
      <QrScanner onCode={take} />
      {item && (
        <Button
          variant="secondary"
          icon="qrcode-remove"
          label={t('damaged')}
          onPress={() =>
            work.setStep({ ...work.step, need: 'labelPhoto', item })
          }
        />
      )}
    </>
  );
}

function PhotoStep({ work }: Pick<StepDialogProps, 'work'>): ReactElement {
  const t = useChecklistTexts();
  const { choose, busy, problem } = usePhotoChooser(
    ([photo]) => photo && work.takePhoto(photo),
  );
  return (
    <>
      {problem && (
        <Callout tone="red" icon="alert-circle-outline" message={problem} />
      )}
      <Button
        large
        icon="camera-outline"
        label={t('takePhoto')}
        busy={busy}
        onPress={() => choose('camera')}
      />
      {problem && (
        <Button
          variant="secondary"
          icon="image-outline"
          label={t('choosePhoto')}
          onPress={() => choose('library')}
        />
      )}
    </>
  );
}

/** One dialog for all of an item's steps, since a phone cannot swap one modal for another at once. */
export function StepDialog({
  work,
  areas,
}: StepDialogProps): ReactElement | null {
  const t = useChecklistTexts();
  const language = useLanguage();
  if (!work.step) {
    return null;
  }
  const { need, item } = work.step;
  const area = areas.find(({ id }) => id === item?.areaId)?.name;
  const titles = {
    scan: area ? t('scanFor', { area }) : t('scan'),
    labelPhoto: t('damaged'),
    photo: t('needsPhoto'),
  };
  return (
    <Dialog
      title={titles[need]}
      message={
        need === 'labelPhoto'
          ? t('damagedHint')
          : item && wordingOf(item, language)
      }
      onClose={() => work.setStep(null)}
    >
      {need === 'scan' ? (
        <ScanStep work={work} />
      ) : (
        <PhotoStep key={need} work={work} />
      )}
      {item && !item.tick && (
        <Button
          variant="quiet"
          icon="cancel"
          label={t('skip')}
          onPress={() => work.skip(item)}
        />
      )}
    </Dialog>
  );
}

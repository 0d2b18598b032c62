import { useRef, useState } from 'react';
import type { Checklist } from '../../../../core/contract/checklists.contract';
import { Refusal } from '../../../../core/contract/refusal';
import { wordingOf } from '../../../../core/rules/checklists/wording';
import {
  areaOfCode,
  scanCovers,
} from '../../../../core/rules/checklists/scans';
import { standardReasons } from '../../../../core/rules/standard-reasons';
import { toIso } from '../../../../core/rules/durations';
import { currentLanguage, describeRefusal } from '../../../i18n';
import { checklistText as t } from '../../../i18n/texts/checklists.texts';
import { vibrate } from '../../../services/haptics';
import { useMe } from '../../../services/session';
import { keepPhoto, type LocalPhoto } from '../../../services/storage';
import {
  askReason,
  chooseOne,
  confirm,
} from '../../../shared/components/dialog';
import { toast, toastRefusal } from '../../../shared/components/ui';
import {
  coverOf,
  keepCover,
  queueScan,
  queueTick,
  queueUndo,
  type Proof,
} from '../checklist-writes';
import type { ShownItem } from '../shown-items';

const SKIP_REASONS = [
  'room_locked',
  'room_in_use',
  'no_supplies',
  'no_time',
] as const;
/** A gloved double tap must not tick and then undo. */
const DOUBLE_TAP_MS = 400;

/** What an item still needs before it can be ticked. A scan may also come before any item. */
export type Step =
  | { need: 'scan'; item?: ShownItem; photo?: LocalPhoto }
  | { need: 'labelPhoto'; item: ShownItem; photo?: LocalPhoto }
  | { need: 'photo'; item: ShownItem; proof: Proof; labelPhoto?: LocalPhoto };

export interface ChecklistWork {
  step: Step | null;
  setStep(step: Step | null): void;
  press(item: ShownItem): void;
  offerMore(item: ShownItem): void;
  skip(item: ShownItem): void;
  /** False for a code that is not the one wanted. */
  takeCode(text: string): boolean;
  takePhoto(photo: LocalPhoto): void;
}

export function useChecklistWork(
  list: Checklist,
  onAreaScanned: (areaId: string) => void,
): ChecklistWork {
  const me = useMe();
  const [step, setStep] = useState<Step | null>(null);
  const lastPress = useRef({ itemId: '', at: 0 });

  async function finish(
    item: ShownItem,
    proof: Proof,
    { photo, labelPhoto }: { photo?: LocalPhoto; labelPhoto?: LocalPhoto } = {},
  ): Promise<void> {
    if (item.photoRequired && !photo) {
      return setStep({ need: 'photo', item, proof, labelPhoto });
    }
    // The scan can run out while the work is done and photographed.
    if (
      proof.scannedAt &&
      !scanCovers(Date.parse(proof.scannedAt), Date.now())
    ) {
      toast(describeRefusal(new Refusal('scan_too_old')), { tone: 'amber' });
      return setStep({ need: 'scan', item, photo });
    }
    setStep(null);
    const label = labelPhoto && (await keepPhoto(labelPhoto));
    const work = photo && (await keepPhoto(photo));
    const areaProof: Proof = label
      ? { outcome: 'label_damaged', labelPhotoUrl: label.url }
      : proof;
    await queueTick(
      list,
      item,
      { ...areaProof, photoUrl: work?.url },
      [label, work].filter(kept => kept !== undefined),
    );
    if (label) {
      keepCover(list, item.areaId, areaProof);
    }
  }

  async function press(item: ShownItem): Promise<void> {
    const { tick } = item;
    const { itemId, at } = lastPress.current;
    if (itemId === item.id && Math.abs(Date.now() - at) < DOUBLE_TAP_MS) {
      return;
    }
    lastPress.current = { itemId: item.id, at: Date.now() };
    if (!tick || tick.outcome === 'skipped') {
      const proof = item.qrRequired ? coverOf(list, item.areaId) : {};
      return proof ? finish(item, proof) : setStep({ need: 'scan', item });
    }
    if (tick.userId !== me.id) {
      return toast(t('doneByOther', { name: tick.userName }), { tone: 'blue' });
    }
    if (
      !tick.photoUrl ||
      (await confirm({
        title: t('undoTitle'),
        message: t('undoPhoto'),
        confirmLabel: t('undo'),
      }))
    ) {
      await queueUndo(list, item, tick.id);
    }
  }

  async function skip(item: ShownItem): Promise<void> {
    await askReason({
      title: t('skip'),
      message: t('skipHint'),
      confirmLabel: t('skipConfirm'),
      suggestions: SKIP_REASONS.map(
        key => standardReasons[key][currentLanguage()],
      ),
      action: async reason => {
        await queueTick(list, item, { outcome: 'skipped', reason });
        setStep(null);
      },
    });
  }

  async function offerMore(item: ShownItem): Promise<void> {
    const ownTick = item.tick?.userId === me.id ? item.tick : null;
    const choices = [
      ownTick && ({ value: 'undo', label: t('undo'), icon: 'undo' } as const),
      !item.tick &&
        ({ value: 'skip', label: t('skip'), icon: 'cancel' } as const),
      item.qrRequired &&
        !item.doneAt &&
        ({
          value: 'damaged',
          label: t('damaged'),
          icon: 'qrcode-remove',
        } as const),
    ].flatMap(choice => choice || []);
    const choice = await chooseOne({
      title: wordingOf(item, currentLanguage()),
      choices,
    });
    if (choice === 'undo' && ownTick) {
      await queueUndo(list, item, ownTick.id);
    } else if (choice === 'skip') {
      await skip(item);
    } else if (choice === 'damaged') {
      setStep({ need: 'labelPhoto', item });
    }
  }

  function takeCode(scannedCode: string): boolean {
    const area = areaOfCode(scannedCode, list.areas);
    const { item, photo } = step?.need === 'scan' ? step : {};
    if (!area || (item && item.areaId !== area.id)) {
      vibrate('error');
      return false;
    }
    vibrate('success');
    if (!list.items.some(({ areaId }) => areaId === area.id)) {
      setStep(null);
      toast(t('nothingDue', { area: area.name }), { tone: 'blue' });
      return true;
    }
    const scan = { scannedCode, scannedAt: toIso(Date.now()) };
    keepCover(list, area.id, scan);
    if (item) {
      finish(item, scan, { photo }).catch(toastRefusal);
    } else {
      setStep(null);
      onAreaScanned(area.id);
      queueScan(list, area, scan).catch(toastRefusal);
    }
    return true;
  }

  async function takePhoto(photo: LocalPhoto): Promise<void> {
    if (step?.need === 'labelPhoto') {
      await finish(step.item, {}, { labelPhoto: photo, photo: step.photo });
    } else if (step?.need === 'photo') {
      await finish(step.item, step.proof, {
        photo,
        labelPhoto: step.labelPhoto,
      });
    }
  }

  return {
    step,
    setStep,
    takeCode,
    press: item => press(item).catch(toastRefusal),
    offerMore: item => offerMore(item).catch(toastRefusal),
    skip: item => skip(item).catch(toastRefusal),
    takePhoto: photo => takePhoto(photo).catch(toastRefusal),
  };
}

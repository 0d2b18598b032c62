import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { wordingOf } from '../../../../core/rules/checklists/wording';
import { reasonIn } from '../../../../core/rules/standard-reasons';
import { describeRefusal, useLanguage } from '../../../i18n';
import { useChecklistTexts } from '../../../i18n/texts/checklists.texts';
import { ApiError } from '../../../services/api';
import { useMe } from '../../../services/session';
import { PhotoStrip } from '../../../shared/components/photos';
import {
  AppText,
  Icon,
  IconButton,
  joinDetails,
  StatusTag,
  Tappable,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { colors, corners, space, tones } from '../../../theme';
import type { ShownItem } from '../shown-items';

interface TaskRowProps {
  item: ShownItem;
  /** What stands in for a scan, since its area's label was scanned or reported a short while ago. */
  cover?: 'scanned' | 'labelReported';
  disabled: boolean;
  onPress: (item: ShownItem) => void;
  onMore: (item: ShownItem) => void;
}

export const TaskRow = memo(function TaskRowView({
  item,
  cover,
  disabled,
  onPress,
  onMore,
}: TaskRowProps): ReactElement {
  const t = useChecklistTexts();
  const format = useFormat();
  const language = useLanguage();
  const text = wordingOf(item, language);
  const { tick, refused } = item;
  const isMine = tick?.userId === useMe().id;
  const isDone = item.doneAt !== null;
  const photoUrl = tick?.photoUrl ?? item.requestPhotoUrl;
  // There is always this line, and a tick hides none, so that no row moves under a thumb.
  const detail = tick
    ? joinDetails(!isMine && tick.userName, format.time(tick.doneAt))
    : joinDetails(
        item.qrRequired && t(cover ?? 'needsScan'),
        item.photoRequired && t('needsPhoto'),
      ) || t('toDo');

  return (
    <View style={[styles.row, isDone && styles.done]}>
      <Tappable
        role="checkbox"
        aria-label={text}
        accessibilityHint={joinDetails(
          detail,
          !!tick?.scannedAt && t('scanned'),
          item.waiting && t('waiting'),
        )}
        aria-checked={isDone}
        disabled={disabled}
        onPress={() => onPress(item)}
        style={styles.target}
      >
        <Icon
          name={
            isDone
              ? 'check-circle'
              : tick
                ? 'cancel'
                : item.qrRequired && !cover
                  ? 'qrcode-scan'
                  : item.photoRequired
                    ? 'camera-outline'
                    : 'checkbox-blank-circle-outline'
          }
          size={32}
          color={
            isDone ? colors.green : tick ? tones.amber.ink : colors.textMuted
          }
        />
        <View style={styles.words}>
          {item.oneOff && <StatusTag label={t('oneOff')} tone="blue" />}
          <AppText variant="strong">{text}</AppText>
          {!!item.instructions && (
            <AppText variant="detail">{item.instructions}</AppText>
          )}
          <View style={styles.detail}>
            <AppText variant="detail" ink="secondary" style={styles.shrinks}>
              {detail}
            </AppText>
            {!!tick?.scannedAt && (
              <Icon name="qrcode" size={14} label={t('scanned')} />
            )}
            {item.waiting && (
              <Icon
                name="cloud-upload-outline"
                size={14}
                ink="amber"
                label={t('waiting')}
              />
            )}
          </View>
          {tick?.outcome === 'skipped' && (
            <AppText variant="label" ink="amber">
              {t('skipped', {
                reason: reasonIn(language, tick.reason ?? ''),
              })}
            </AppText>
          )}
          {tick?.outcome === 'label_damaged' && (
            <StatusTag label={t('damaged')} tone="amber" />
          )}
          {refused?.refusal && (
            <StatusTag
              label={describeRefusal(new ApiError(refused.refusal))}
              tone="red"
              icon="alert-circle-outline"
            />
          )}
        </View>
      </Tappable>
      {!!photoUrl && (
        <View>
          <PhotoStrip sources={[photoUrl]} tileSize={48} />
        </View>
      )}
      {!disabled && (!tick || isMine) && (
        <IconButton
          icon="dots-vertical"
          label={t('more', { item: text })}
          onPress={() => onMore(item)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.sm,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: corners.card,
    backgroundColor: colors.card,
  },
  done: { borderColor: tones.green.border },
  target: {
    flex: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: corners.card,
  },
  detail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
  },
  shrinks: { flexShrink: 1 },
  words: { flex: 1, gap: 2, alignItems: 'flex-start' },
});

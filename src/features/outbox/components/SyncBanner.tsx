import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOutboxTexts } from '../../../i18n/texts/outbox.texts';
import { openScreen } from '../../../services/navigation';
import { centred, Row } from '../../../shared/components/layout';
import {
  AppText,
  Icon,
  joinDetails,
  Tappable,
} from '../../../shared/components/ui';
import { tones } from '../../../theme';
import type { SyncNotice } from '../hooks/useSyncNotice';

interface SyncBannerProps {
  notice: SyncNotice;
}

export function SyncBanner({
  notice: { kind, count },
}: SyncBannerProps): ReactElement {
  const t = useOutboxTexts();
  const isOffline = kind === 'offline';
  const tone = isOffline ? 'amber' : 'red';
  const words = isOffline
    ? joinDetails(
        t('offline'),
        count ? t('waiting', { count }) : t('offlineHint'),
      )
    : joinDetails(t('refused', { count }), t('refusedHint'));
  return (
    <View role="status" aria-live="polite">
      <Tappable
        onPress={() => openScreen('Outbox')}
        pressedColor={tones[tone].border}
        style={[styles.banner, { backgroundColor: tones[tone].fill }]}
      >
        <Row style={centred('wide')}>
          <Icon
            name={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
            ink={tone}
          />
          <AppText variant="label" ink={tone} style={styles.words}>
            {words}
          </AppText>
          <Icon name="chevron-right" ink={tone} />
        </Row>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center' },
  words: { flex: 1 },
});

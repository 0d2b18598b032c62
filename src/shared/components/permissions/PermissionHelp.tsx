import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { useCommonTexts } from '../../../i18n';
import { useDeviceTexts } from '../../../i18n/texts/device.texts';
import { Column, Row } from '../layout';
import { AppText, Button, Callout, type IconName } from '../ui';

const icons = {
  location: 'map-marker-off-outline',
  preciseLocation: 'crosshairs-question',
  camera: 'camera-off-outline',
  notifications: 'bell-off-outline',
} satisfies Record<string, IconName>;

interface PermissionHelpProps {
  permission: keyof typeof icons;
  onRetry?: () => void;
}

/** Says why a refused permission is needed, and leads to where it can be given. */
export function PermissionHelp({
  permission,
  onRetry,
}: PermissionHelpProps): ReactElement {
  const t = useDeviceTexts();
  const common = useCommonTexts();
  // A page cannot open the browser's settings.
  const isBrowser = Platform.OS === 'web';

  return (
    <Callout
      tone="amber"
      icon={icons[permission]}
      title={t(`${permission}_title`)}
      message={t(`${permission}_why`)}
    >
      {isBrowser && (
        <Column gap="sm">
          <AppText variant="strong">{t('browserSettings')}</AppText>
          <AppText>{t('stepOpen')}</AppText>
          <AppText>{t(`${permission}_step`)}</AppText>
          <AppText>{t('stepReturn')}</AppText>
          <AppText variant="detail" ink="secondary">
            {t('stepInstalled')}
          </AppText>
        </Column>
      )}
      <Row wrap>
        {!isBrowser && (
          <Button
            icon="cog-outline"
            label={t('openSettings')}
            onPress={() => Linking.openSettings()}
          />
        )}
        {onRetry && (
          <Button
            variant="secondary"
            label={common('retry')}
            onPress={onRetry}
          />
        )}
      </Row>
    </Callout>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonTexts } from '../../../i18n';
import { useSettingsTexts } from '../../../i18n/texts/settings.texts';
import {
  installedScreens,
  isInAudience,
  menuSections,
  openPath,
  type MenuEntry,
  type ScreenDescription,
} from '../../../services/navigation';
import { useCompany, useMe } from '../../../services/session';
import { Column, Page, Row, Section } from '../../../shared/components/layout';
import {
  AppText,
  Avatar,
  Card,
  joinDetails,
  MenuRow,
  RowGroup,
} from '../../../shared/components/ui';

interface EntryRowProps {
  screen: ScreenDescription;
  menu: MenuEntry;
}

const useNoBadge = (): number => 0;

function EntryRow({ screen, menu }: EntryRowProps): ReactElement {
  const { icon, hint, useBadge = useNoBadge } = menu;
  return (
    <MenuRow
      icon={icon}
      label={screen.title()}
      detail={hint?.()}
      badge={useBadge()}
      onPress={() => openPath(screen.path)}
    />
  );
}

export function MoreScreen(): ReactElement {
  const t = useSettingsTexts();
  const common = useCommonTexts();
  const me = useMe();
  const company = useCompany();
  const entries = installedScreens().flatMap(screen =>
    screen.menu &&
    isInAudience(screen.access, me) &&
    isInAudience(screen.menu.access ?? 'signedIn', me)
      ? [{ screen, menu: screen.menu }]
      : [],
  );
  return (
    <Page width="wide">
      <Card>
        <Row gap="md">
          <Avatar name={me.name} size={52} />
          <Column gap="xs" grow>
            <AppText variant="heading">{me.name}</AppText>
            <AppText variant="detail" ink="secondary">
              {joinDetails(
                common(`role_${me.role}`),
                me.isAdmin && t('admin'),
                me.customerName ?? company.name,
              )}
            </AppText>
          </Column>
        </Row>
      </Card>
      <Row wrap gap="lg" align="flex-start">
        {menuSections.map(section => {
          const listed = entries.filter(({ menu }) => menu.section === section);
          return (
            listed.length > 0 && (
              <View key={section} style={styles.section}>
                <Section title={t(`section_${section}`)}>
                  <RowGroup>
                    {listed.map(entry => (
                      <EntryRow key={entry.screen.name} {...entry} />
                    ))}
                  </RowGroup>
                </Section>
              </View>
            )
          );
        })}
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({
  // One to a row on a phone, two at a desk.
  section: { flexBasis: 400, flexGrow: 1, flexShrink: 1 },
});

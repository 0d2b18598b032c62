import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '../../../theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Card, Divider } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';

interface MenuRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of the icon. */
  leading?: ReactNode;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  badge?: number;
  onPress?: () => void;
}

export function MenuRow({
  label,
  detail,
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} size={36} />,
  onPress,
  trailing = onPress && <Icon name="chevron-right" ink="muted" />,
  badge,
}: MenuRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <AppText style={styles.label}>{label}</AppText>
        {!!detail && (
          <AppText variant="detail" ink="secondary">
            {detail}
          </AppText>
        )}
      </View>
      <Badge count={badge} />
      {trailing}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface RowGroupProps {
  children: ReactNode;
}

/** A card of rows with a line between each two. */
export function RowGroup({ children }: RowGroupProps): ReactElement {
  return (
    <Card flush>
      {Children.toArray(children).map((row, at) => (
        <Fragment key={(row as ReactElement).key}>
          {at > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    outlineOffset: -2,
  },
  words: { flex: 1 },
  label: { fontWeight: '600' },
});

import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, space, tones, type Tone } from '../../../theme';
import { joinDetails, type Detail } from '../../utils/join-details';
import { Row } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { StatusTag, type StatusTagProps } from '../ui/StatusTag';
import { Tappable } from '../ui/Tappable';

export interface RecordCardProps {
  title: string;
  /** Joined by middle dots. */
  details?: readonly Detail[];
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of the icon. */
  leading?: ReactNode;
  status?: StatusTagProps;
  /** More tags after the status. */
  tags?: readonly StatusTagProps[];
  /** A figure at the end of the title's line. */
  value?: string;
  /** Marks at the end of the card. Buttons belong in `actions`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Always shown, under the details. */
  children?: ReactNode;
  /** Shown in place when the card is pressed. */
  expanded?: ReactNode;
  /** Buttons in a strip at the foot. */
  actions?: ReactNode;
  /** A checkbox, in the place of the icon. */
  selector?: ReactNode;
  highlighted?: boolean;
}

export function RecordCard({
  title,
  details = [],
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  status,
  tags = [],
  value,
  trailing,
  onPress,
  children,
  expanded,
  actions,
  selector,
  highlighted,
}: RecordCardProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const press = expanded ? () => setOpen(!isOpen) : onPress;
  const allTags = status ? [status, ...tags] : tags;
  const detailLine = joinDetails(...details);
  const expander = isOpen ? 'chevron-up' : 'chevron-down';

  const summary = (
    <>
      {!selector && leading}
      <View style={styles.words}>
        <Row align="flex-start" spread>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          {!!value && (
            <AppText variant="strong" tabular>
              {value}
            </AppText>
          )}
        </Row>
        {!!detailLine && (
          <AppText variant="detail" ink="secondary">
            {detailLine}
          </AppText>
        )}
        {allTags.length > 0 && (
          <Row wrap gap="xs" style={styles.tags}>
            {allTags.map(tag => (
              <StatusTag key={tag.label} {...tag} />
            ))}
          </Row>
        )}
      </View>
      {trailing}
      {press && (
        <Icon name={expanded ? expander : 'chevron-right'} ink="muted" />
      )}
    </>
  );
  const summaryStyle = [styles.summary, !!selector && styles.afterSelector];

  return (
    <Card flush style={[styles.card, highlighted && styles.highlighted]}>
      <View style={styles.head}>
        {!!selector && <View style={styles.selector}>{selector}</View>}
        {press ? (
          <Tappable
            aria-expanded={expanded ? isOpen : undefined}
            onPress={press}
            style={summaryStyle}
          >
            {summary}
          </Tappable>
        ) : (
          <View style={summaryStyle}>{summary}</View>
        )}
      </View>
      {!!children && <View style={styles.body}>{children}</View>}
      {isOpen && !!expanded && <View style={styles.drawer}>{expanded}</View>}
      {!!actions && (
        <Row wrap style={styles.actions}>
          {actions}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corners.card },
  highlighted: { borderColor: tones.green.dot },
  head: { flexDirection: 'row', alignItems: 'center' },
  selector: { paddingLeft: space.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: corners.card,
    outlineOffset: -2,
  },
  afterSelector: { paddingLeft: space.xs },
  words: { flex: 1, gap: 2 },
  title: { flex: 1 },
  tags: { paddingTop: space.xs },
  body: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
  drawer: {
    gap: space.sm,
    padding: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.inset,
  },
  actions: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});

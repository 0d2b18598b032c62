import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Icon,
  StatusTag,
  Tappable,
} from '../../../shared/components/ui';
import { corners, space } from '../../../theme';

interface AreaHeadingProps {
  areaId: string | null;
  name: string;
  done: number;
  total: number;
  folded: boolean;
  onToggle: (areaId: string | null) => void;
}

export const AreaHeading = memo(function AreaHeadingView({
  areaId,
  name,
  done,
  total,
  folded,
  onToggle,
}: AreaHeadingProps): ReactElement {
  return (
    <Tappable
      aria-expanded={!folded}
      onPress={() => onToggle(areaId)}
      style={styles.heading}
    >
      <AppText variant="heading" style={styles.name}>
        {name}
      </AppText>
      <StatusTag
        label={`${done}/${total}`}
        tone={done === total ? 'green' : 'grey'}
      />
      <Icon
        name={folded ? 'chevron-down' : 'chevron-up'}
        size={24}
        ink="muted"
      />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: corners.input,
  },
  name: { flex: 1 },
});

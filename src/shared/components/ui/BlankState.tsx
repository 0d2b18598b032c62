import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '../../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface BlankStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Stands where content would be: nothing yet, no match, all done, a failure. */
export function BlankState({
  icon,
  title,
  hint,
  tone = 'grey',
  action,
  children,
}: BlankStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={72} round />
      <View style={styles.words}>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        {!!hint && (
          <AppText ink="secondary" align="center">
            {hint}
          </AppText>
        )}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: 40,
  },
  words: { gap: space.xs, maxWidth: 360 },
});

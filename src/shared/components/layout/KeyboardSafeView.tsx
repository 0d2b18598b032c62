import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../../theme';
import { useBottomInset } from '../../hooks/useBottomInset';

interface KeyboardSafeViewProps {
  children: ReactNode;
}

/** Fills a screen, and shrinks to stay above the keyboard under any header or banner. */
export function KeyboardSafeView({
  children,
}: KeyboardSafeViewProps): ReactElement {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  const { left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View
      ref={frame}
      onLayout={() => frame.current?.measureInWindow((_, y) => setTop(y))}
      style={[styles.frame, { paddingLeft: left, paddingRight: right }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The room that content leaves for the home bar goes under the keyboard.
        keyboardVerticalOffset={top - bottomInset}
        style={styles.frame}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
});

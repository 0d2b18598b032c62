import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../../theme';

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
  return (
    <View
      ref={frame}
      onLayout={() => frame.current?.measureInWindow((_, y) => setTop(y))}
      style={[styles.frame, { paddingLeft: left, paddingRight: right }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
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

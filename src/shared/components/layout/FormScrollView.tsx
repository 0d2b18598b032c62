import {
  createContext,
  useCallback,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Enough for an error under the input, and for the home bar's room. */
const ROOM_BELOW = 64;

/** An input tells the nearest scroll view when it gains and loses the focus. */
export const InputFocusContext = createContext<(hasFocus: boolean) => void>(
  () => {},
);

/** Android keeps the focused input in sight as the keyboard shrinks a scroll view. iOS does not. */
function RevealingScrollView(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const offset = useRef(0);
  const holdsFocus = useRef(false);
  const noteFocus = useCallback((hasFocus: boolean) => {
    holdsFocus.current = hasFocus;
  }, []);

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!holdsFocus.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + ROOM_BELOW - layout.height);
        if (y > offset.current) {
          scroller.current?.scrollTo({ y });
        }
      },
    );
  }

  return (
    <InputFocusContext value={noteFocus}>
      <ScrollView
        {...props}
        ref={scroller}
        innerViewRef={content}
        onLayout={reveal}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
        }}
      />
    </InputFocusContext>
  );
}

const Scroller = Platform.OS === 'ios' ? RevealingScrollView : ScrollView;

/** A scroll view that may hold inputs. A tap reaches its button while the keyboard is up. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  return <Scroller keyboardShouldPersistTaps="handled" {...props} />;
}

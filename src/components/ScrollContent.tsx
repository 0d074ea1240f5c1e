import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type ScrollViewProps,
} from 'react-native';
import { CARD_GAP, spacing } from '../theme/metrics';
import { BottomClearance } from './BottomClearance';

/** Room for the message below a field. */
const FIELD_MARGIN = 40;

export interface ScrollContentHandle {
  scrollToTop(): void;
  scrollToEnd(): void;
}

interface ScrollContentProps extends Pick<
  ScrollViewProps,
  'refreshControl' | 'contentContainerStyle'
> {
  ref?: Ref<ScrollContentHandle>;
  children: ReactNode;
}

/** The scrolling column of cards. It keeps the focused field above the keyboard. */
export function ScrollContent({ ref, children, ...scrollProps }: ScrollContentProps): ReactElement {
  const marginBottom = useContext(BottomClearance);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  useImperativeHandle(ref, () => ({
    scrollToTop: () => scrollRef.current?.scrollTo({ y: 0 }),
    scrollToEnd: () => scrollRef.current?.scrollToEnd(),
  }));

  function revealFocusedField(): void {
    if (!Keyboard.isVisible() || !contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const minimumTop = y + height + FIELD_MARGIN - viewport.current.height;
        if (viewport.current.top < minimumTop) {
          scrollRef.current?.scrollTo({ y: minimumTop });
        }
      },
    );
  }

  // The viewport shrinks before this event on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={event => (viewport.current.top = event.nativeEvent.contentOffset.y)}
      onLayout={event => {
        viewport.current.height = event.nativeEvent.layout.height;
        revealFocusedField();
      }}
    >
      <View ref={contentRef} collapsable={false} style={[styles.column, { marginBottom }]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { gap: CARD_GAP, padding: spacing.md },
});

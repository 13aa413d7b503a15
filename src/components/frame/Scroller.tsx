import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

/** Room under a field for its hint or error. */
const BELOW_FIELD = 40;

/** Scrolls content that holds fields. iOS would leave the focused one out of sight when the keyboard takes its room. */
export function Scroller(props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const shown = useRef({ top: 0, height: 0 });

  useEffect(() => {
    function reveal(_left: number, top: number, _width: number, height: number) {
      const y = top + height + BELOW_FIELD - shown.current.height;
      if (y > shown.current.top) {
        scroller.current?.scrollTo({ y });
      }
    }
    // A field that is somewhere else cannot be measured from here, and moves nothing.
    const listener = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, reveal),
    );
    return () => listener.remove();
  }, []);

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scroller}
      innerViewRef={content}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (shown.current.height = nativeEvent.layout.height)}
    />
  );
}

import { SPACE } from '@Constants/Theme';
import { type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput } from 'react-native';

/** Props for a scroll view that the keyboard shortens: the field being typed in stays visible. */
export function useFocusedFieldInView(outerRef: Ref<ScrollView | null> | undefined) {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(outerRef, () => ref.current);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      ref.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) =>
        TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, y, _width, fieldHeight) => {
          const hiddenBy = y + fieldHeight + SPACE.xl - (top + height);
          if (height > 0 && hiddenBy > 0) ref.current?.scrollTo({ y: offset.current + hiddenBy });
        }),
      ),
    );
    return () => subscription.remove();
  }, []);

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    offset.current = nativeEvent.contentOffset.y;
  };
  return { ref, onScroll };
}

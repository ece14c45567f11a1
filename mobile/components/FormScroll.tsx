import { useRef, type ReactNode, type RefObject } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import type { LayoutChangeEvent, ScrollViewProps, StyleProp, View, ViewStyle } from 'react-native';

interface FormScrollProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Room for a field's label above it, or its error below. */
const MARGIN = 32;

/** A scrolling body whose buttons work with the keyboard open, and whose focused field stays in view. */
export default function FormScroll({ contentStyle, children }: FormScrollProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const offset = useRef(0);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _w, height) => {
        const y = Math.min(top - MARGIN, top + height + MARGIN - layout.height);
        if (y > offset.current) scroller.current?.scrollTo({ y });
      },
    );
  }

  // Android and browsers scroll to the field themselves when the keyboard takes its place.
  const onIos: ScrollViewProps = {
    innerViewRef: content,
    onLayout: revealFocusedField,
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
  };

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      {...(Platform.OS === 'ios' && onIos)}
    >
      {children}
    </ScrollView>
  );
}

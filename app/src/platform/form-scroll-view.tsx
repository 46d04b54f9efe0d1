import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** Leaves room for a field's label above its input, and for its hint below. */
const INPUT_MARGIN = 28;

/** A ScrollView that keeps its focused input visible when the keyboard makes it shorter. */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);

  function revealFocusedInput(): void {
    const viewport = scrollViewRef.current?.getNativeScrollRef();
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !viewport?.contains(input)) return;
    const inputRect = input.getBoundingClientRect();
    const viewportRect = viewport.getBoundingClientRect();
    // The top of an input that is taller than the viewport stays visible.
    const distance = Math.min(
      inputRect.bottom + INPUT_MARGIN - viewportRect.bottom,
      inputRect.top - INPUT_MARGIN - viewportRect.top,
    );
    if (distance > 0) scrollViewRef.current?.scrollTo({ y: viewport.scrollTop + distance });
  }

  // Android's ScrollView does this by itself.
  const onLayout = Platform.OS === 'ios' ? revealFocusedInput : undefined;
  return <ScrollView ref={scrollViewRef} onLayout={onLayout} {...props} />;
}

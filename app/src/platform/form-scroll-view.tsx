import { createContext, use, useRef, type ReactNode, type RefCallback } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { Platform, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

/** Leaves room for a field's label above its input, and for its hint below. */
const INPUT_MARGIN = 28;

const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/**
 * Adapts the `fieldRef` of a control that is not a text input. A failed submission focuses the first
 * invalid field, and `View.focus` does nothing on a phone, so this ref scrolls to the control instead.
 */
export function usePickerRef(fieldRef: RefCallBack): RefCallback<View> {
  const scrollToView = use(ScrollToViewContext);
  return (view) => {
    if (view) fieldRef({ focus: () => scrollToView?.(view) });
  };
}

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

  function scrollToView(view: View): void {
    const viewport = scrollViewRef.current?.getNativeScrollRef();
    if (!viewport) return;
    const distance = view.getBoundingClientRect().top - viewport.getBoundingClientRect().top;
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, viewport.scrollTop + distance - INPUT_MARGIN),
    });
  }

  // Android's ScrollView does this by itself.
  const onLayout = Platform.OS === 'ios' ? revealFocusedInput : undefined;
  return (
    <ScrollToViewContext value={scrollToView}>
      <ScrollView ref={scrollViewRef} onLayout={onLayout} {...props} />
    </ScrollToViewContext>
  );
}

import { useRef, type RefObject } from 'react';
import { TextInput, type LayoutChangeEvent, type ScrollView } from 'react-native';

/** Room under the input for its error. */
const BOTTOM_MARGIN = 40;

type ScrollProps = {
  ref: RefObject<ScrollView | null>;
  onLayout: (event: LayoutChangeEvent) => void;
};

/** Returns the props that keep a scroll view's focused input visible when the keyboard shrinks it. */
export function useFocusedInputScroll(): ScrollProps {
  const scrollRef = useRef<ScrollView>(null);
  const lastHeightRef = useRef(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < lastHeightRef.current;
    lastHeightRef.current = layout.height;
    const scrollView = scrollRef.current?.getNativeScrollRef();
    if (!hasShrunk || !scrollView) return;

    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView,
      (_x, top, _width, height) => {
        const offset = Math.min(top, top + height + BOTTOM_MARGIN - layout.height);
        if (offset > 0) scrollRef.current?.scrollTo({ y: offset });
      },
    );
  }

  return { ref: scrollRef, onLayout: handleLayout };
}

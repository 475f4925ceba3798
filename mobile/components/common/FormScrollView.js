import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

// Room for the hint or error below a field.
const FIELD_MARGIN = 48;

function revealFocusedInput(scrollView, viewport) {
  if (!Keyboard.isVisible()) return;
  TextInput.State.currentlyFocusedInput()?.measureLayout(
    scrollView.getInnerViewRef(),
    (left, top, width, height) => {
      const y = top + height + FIELD_MARGIN - viewport.height;
      if (y > viewport.offset) scrollView.scrollTo({ y });
    },
  );
}

/** Keeps the focused field in view when the keyboard shrinks it, which iOS doesn't do by itself. */
export function FormScrollView(props) {
  const scrollView = useRef(null);
  const viewport = useRef({ offset: 0, height: 0 });

  // The keyboard event and the new layout arrive in either order.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedInput(scrollView.current, viewport.current),
    );
    return () => subscription.remove();
  }, []);

  function handleLayout({ nativeEvent }) {
    viewport.current.height = nativeEvent.layout.height;
    revealFocusedInput(scrollView.current, viewport.current);
  }

  function handleScroll({ nativeEvent }) {
    viewport.current.offset = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      onScroll={handleScroll}
      scrollEventThrottle={100}
      {...props}
    />
  );
}

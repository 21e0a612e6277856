import { useEffect, useRef } from "react";
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from "react-native";

/** Leaves room for the field's error or hint. */
const FIELD_MARGIN = 32;

function scrollToFocusedField(scrollView: ScrollView): void {
  const viewport = scrollView.getNativeScrollRef();
  const field = TextInput.State.currentlyFocusedInput();
  if (!viewport || !field || !viewport.contains(field)) return;

  const overflow =
    field.getBoundingClientRect().bottom + FIELD_MARGIN - viewport.getBoundingClientRect().bottom;
  if (overflow > 0) scrollView.scrollTo({ y: viewport.scrollTop + overflow });
}

/** Keeps the focused field in view when the keyboard shrinks it. Android does that by itself, and iOS does not. */
export function FormScrollView(props: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (scrollViewRef.current) scrollToFocusedField(scrollViewRef.current);
    });
    return () => subscription.remove();
  }, []);
  return <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...props} />;
}

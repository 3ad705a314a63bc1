import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { type PropsWithChildren, type ReactElement, useRef } from "react";
import { type LayoutChangeEvent, StyleSheet, TextInput, View } from "react-native";

import { space } from "@/theme";

interface SheetScrollViewProps extends PropsWithChildren {
  /** Includes the height of a footer that overlays the scroll view. */
  paddingBottom: number;
}

/** Keeps the focused input visible. The library only shrinks a tall sheet for the keyboard. */
export function SheetScrollView({ paddingBottom, children }: SheetScrollViewProps): ReactElement {
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);

  function scrollToFocusedInput(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !content.current) {
      return;
    }

    input.measureLayout(content.current, (_left, top, _width, height) => {
      const overflow = top + height + paddingBottom - viewportHeight;
      if (overflow > 0) {
        scrollView.current?.scrollTo({ y: overflow, animated: false });
      }
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View ref={content} style={[styles.content, { paddingBottom }]}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingHorizontal: space.lg },
});

import {
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
} from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { space } from "@/theme";

import { IconButton } from "../IconButton";
import { useBottomMargin } from "../layout/bottomInsets";
import { Text } from "../Text";
import { IsInSheetContext } from "./IsInSheetContext";
import { SheetBackdrop, SheetBackground, SheetHandle } from "./sheetParts";
import { pushSheet, removeSheet, requestSheetClose, useTopSheetId } from "./sheetStack";

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Called for Close, the backdrop, Android's Back and a swipe. The parent unmounts the sheet. */
  onClose: () => void;
  /** Set to false when `onClose` may decline, because a swipe cannot be cancelled. */
  canSwipeToClose?: boolean;
}

/**
 * A bottom sheet that is open while it is mounted.
 *
 * Its children render in a portal at the root and update one render after the parent. Keep the
 * state of text inputs inside the children, as `FormSheet` does, or the cursor jumps.
 */
export function Sheet({
  title,
  onClose,
  canSwipeToClose = true,
  children,
}: SheetProps): ReactElement {
  const id = useId();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const notifyParent = useEffectEvent(onClose);

  useEffect(() => {
    const modal = modalRef.current;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      requestSheetClose(id);
      return true;
    });
    pushSheet({ id, requestClose: () => notifyParent() });
    Keyboard.dismiss();
    modal?.present();

    return () => {
      subscription.remove();
      removeSheet(id);
      Keyboard.dismiss();
      // Without this, the library leaves a sheet on screen that unmounts before its first layout.
      modal?.dismiss();
    };
  }, [id]);

  // A new function would remount the backdrop.
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} onPress={() => requestSheetClose(id)} />
    ),
    [id],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container hides its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + space.lg}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={canSwipeToClose}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={() => requestSheetClose(id)}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetContent id={id} title={title}>
          {children}
        </SheetContent>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetContent({
  id,
  title,
  children,
}: PropsWithChildren<{ id: string; title: string }>): ReactElement {
  const paddingBottom = useBottomMargin();
  // False during the closing animation too, when a second tap on Save would submit again.
  const isTopSheet = useTopSheetId() === id;

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!isTopSheet}
      collapsable={false}
      onAccessibilityEscape={() => requestSheetClose(id)}
      style={[styles.content, { paddingBottom }, !isTopSheet && styles.inert]}
    >
      <View style={styles.header}>
        <Text role="heading" variant="subtitle" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={() => requestSheetClose(id)} />
      </View>
      <IsInSheetContext value>{children}</IsInSheetContext>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingHorizontal: space.lg },
  inert: { pointerEvents: "none" },
  header: { flexDirection: "row", alignItems: "center", gap: space.md },
  title: { flex: 1, paddingLeft: space.xs },
});

import {
  BottomSheetModal,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
} from "react";
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { makeStyles, radius, space } from "@/theme";

import { IconButton } from "../IconButton";
import { useBottomMargin } from "../layout/bottomInsets";
import { Text } from "../Text";
import { IsInSheetContext } from "./IsInSheetContext";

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
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomMargin();
  const modal = useRef<BottomSheetModal>(null);
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, []);

  function handleDismiss(): void {
    // The library also reports the closing animation that follows unmounting.
    const isMounted = modal.current !== null;
    if (isMounted) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modal}
      // An accessible container hides its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + space.lg}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={canSwipeToClose}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      backdropComponent={(props) => <Backdrop {...props} onPress={onClose} />}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="subtitle" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// The library's backdrop closes the sheet itself, which would bypass a confirmation in onClose.
function Backdrop({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1]),
  }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, fade]}>
      <Pressable style={StyleSheet.absoluteFill} onPress={() => onPress()} />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  handle: { width: 36, backgroundColor: colors.controlOff },
  content: { gap: space.lg, paddingHorizontal: space.lg },
  header: { flexDirection: "row", alignItems: "center", gap: space.md },
  title: { flex: 1, paddingLeft: space.xs },
}));

import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import { makeStyles, radius } from "@/theme";

// The library's backdrop closes the sheet itself, which would bypass a confirmation in onClose.
export function SheetBackdrop({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1]),
  }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, fade]}>
      <Pressable style={StyleSheet.absoluteFill} onPress={onPress} />
    </Animated.View>
  );
}

// Screen readers announce the library's background and handle as sliders, which they are not.
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    pointerEvents: "none",
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: "center",
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.controlOff,
  },
}));

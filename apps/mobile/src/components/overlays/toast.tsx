import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { makeStyles, radius, size, space, useTheme } from "@/theme";

import { Icon } from "../Icon";
import { useBottomMargin } from "../layout/bottomInsets";
import { useFooterHeight } from "../layout/footerHeight";
import { Text } from "../Text";
import { TextButton } from "../TextButton";

const VISIBILITY_MS = 4500;

interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const RENDERERS: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader could still reach its action.
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastView {...props} />,
};

export function showToast(content: ToastContent): void {
  Toast.show({ type: "message", props: content, visibilityTime: VISIBILITY_MS });
  AccessibilityInfo.announceForAccessibility(content.message);
}

/** Renders the toast of `showToast`. Mounted once, at the root. */
export function ToastOutlet(): ReactElement {
  // The library's offset is constant while a toast shows, and avoids only the iOS keyboard.
  return <Toast config={RENDERERS} position="bottom" bottomOffset={0} avoidKeyboard={false} />;
}

/** Returns the distance that clears the tab bar, the screen's footer and the keyboard. */
function useToastMargin(): number {
  const tabBarHeight = useBottomMargin() + size.tabBar;
  const footerHeight = useFooterHeight();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return Math.max(tabBarHeight, footerHeight + keyboardHeight) + space.sm;
}

function ToastView({ message, isError = false, action }: ToastContent): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const marginBottom = useToastMargin();

  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View style={[styles.toast, isError && styles.error, { marginBottom }]}>
      <Icon name={isError ? "alert-circle" : "checkmark-circle"} color={colors.background} />
      <Text variant="rowTitle" color="background" numberOfLines={3} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton label={action.label} color="primaryContainer" onPress={runAction} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  toast: {
    minHeight: size.control,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: space.md },
}));

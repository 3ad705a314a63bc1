import type { ReactElement } from "react";

import { type ColorRole, makeStyles, radius, size, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const ICON_COLORS = {
  surface: "primary",
  filled: "onPrimary",
  tonal: "primary",
  plain: "textSecondary",
} as const satisfies Record<string, ColorRole>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "surface",
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={colors[ICON_COLORS[variant]]} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  filled: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  plain: {},
  disabled: { opacity: 0.45 },
}));

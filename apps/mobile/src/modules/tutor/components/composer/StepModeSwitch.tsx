import type { ReactElement } from "react";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Toggle } from "@/components/Toggle";
import { Touchable } from "@/components/Touchable";
import { makeStyles, radius, size, space, useTheme } from "@/theme";

const HEIGHT = 34;

interface StepModeSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function StepModeSwitch({ isOn, onChange }: StepModeSwitchProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isOn ? "primary" : "textSecondary";

  return (
    <Touchable
      role="switch"
      aria-label="Step by step"
      aria-checked={isOn}
      hitSlop={(size.touchTarget - HEIGHT) / 2}
      style={[styles.pill, isOn && styles.pillOn]}
      onPress={() => onChange(!isOn)}
    >
      <Icon name="footsteps" size={15} color={colors[color]} />
      <Text variant="captionStrong" color={color}>
        Step by step
      </Text>
      <Toggle isOn={isOn} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    minHeight: HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  pillOn: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
}));

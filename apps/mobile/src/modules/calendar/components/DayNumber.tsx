import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/Text";
import { formatDateAs, type LocalDate } from "@/lib/time";
import { type ColorRole, COMPACT_FONT_SCALE, makeStyles, radius } from "@/theme";

const TEXT_COLORS = {
  filled: "onPrimary",
  tonal: "primary",
  plain: "text",
  muted: "textSecondary",
} as const satisfies Record<string, ColorRole>;

export type DayNumberVariant = keyof typeof TEXT_COLORS;

export function DayNumber({
  date,
  variant,
}: {
  date: LocalDate;
  variant: DayNumberVariant;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.circle,
        variant === "filled" && styles.filled,
        variant === "tonal" && styles.tonal,
      ]}
    >
      <Text
        variant={variant === "muted" ? "caption" : "rowTitle"}
        color={TEXT_COLORS[variant]}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatDateAs(date, "D")}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  circle: {
    width: 32,
    height: 32,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
}));

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { useTimeSettings } from "@/lib/ClockProvider";
import { space, useTheme } from "@/theme";

import { formatPeriod } from "../model/labels";
import { type CalendarMode, getPeriodStart, MAX_PERIOD_OFFSET } from "../model/periods";

interface PeriodBarProps {
  mode: CalendarMode;
  offset: number;
  onOffsetChange: (offset: number) => void;
}

/** Names the visible week or month, and pages without a gesture. */
export function PeriodBar({ mode, offset, onOffsetChange }: PeriodBarProps): ReactElement {
  const { colors } = useTheme();
  const settings = useTimeSettings();
  return (
    <View style={styles.bar}>
      <Text aria-live="polite" variant="captionStrong" color="textSecondary" style={styles.period}>
        {formatPeriod(mode, getPeriodStart(mode, offset, settings), settings)}
      </Text>
      {offset !== 0 && (
        <Chip
          label="Today"
          tone={{ foreground: colors.primary, fill: colors.surface }}
          onPress={() => onOffsetChange(0)}
        />
      )}
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={`Previous ${mode}`}
        isDisabled={offset === -MAX_PERIOD_OFFSET}
        onPress={() => onOffsetChange(offset - 1)}
      />
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={`Next ${mode}`}
        isDisabled={offset === MAX_PERIOD_OFFSET}
        onPress={() => onOffsetChange(offset + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: -space.sm,
    paddingHorizontal: space.lg,
  },
  period: { flex: 1, paddingLeft: space.xs },
});

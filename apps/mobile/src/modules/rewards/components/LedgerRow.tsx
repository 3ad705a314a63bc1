import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { SunsetEntry } from "@/api/generated";
import { IconTile } from "@/components/IconTile";
import { Text } from "@/components/Text";
import { useTimeSettings } from "@/lib/ClockProvider";
import { formatRelativeDate, toLocalDate } from "@/lib/time";
import { size, space, useTheme } from "@/theme";

import { formatAmount, getEntryLabel, REASON_ICONS } from "../model/ledger";

export function LedgerRow({ entry }: { entry: SunsetEntry }): ReactElement {
  const { tones } = useTheme();
  const settings = useTimeSettings();
  const label = getEntryLabel(entry);
  const amount = formatAmount(entry.amount);
  const day = formatRelativeDate(toLocalDate(entry.createdAt, settings.timeZone), settings);
  const isCredit = entry.amount > 0;

  return (
    <View accessible aria-label={`${label}, ${amount}, ${entry.title}, ${day}`} style={styles.row}>
      <IconTile icon={REASON_ICONS[entry.reason]} tone={isCredit ? tones.sunset : tones.neutral} />
      <View style={styles.titles}>
        <Text variant="rowTitle">{label}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {entry.title}
        </Text>
      </View>
      <View>
        <Text variant="button" color={isCredit ? "sunset" : "textSecondary"} align="right">
          {amount}
        </Text>
        <Text variant="caption" color="textSecondary" align="right">
          {day}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  titles: { flex: 1 },
});

import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { size, space, type Tone, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName | ReactElement;
  iconTone?: Tone;
  /** Replaces the chevron of a pressable row. `null` removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconTone,
  trailing,
  isDestructive = false,
  isDisabled = false,
  onPress,
}: ListRowProps): ReactElement {
  const { tones } = useTheme();
  const hasChevron = onPress !== undefined && trailing === undefined;

  const content = (
    <>
      {icon && <IconTile icon={icon} tone={isDestructive ? tones.danger : iconTone} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text variant="rowTitle" color={isDestructive ? "danger" : "text"}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="textSecondary" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={16} /> : trailing}
    </>
  );

  return onPress ? (
    <Touchable
      disabled={isDisabled}
      style={[styles.row, isDisabled && styles.disabled]}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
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
  // A value that does not fit beside the title wraps below it.
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  disabled: { opacity: 0.45 },
  titles: { flexShrink: 1 },
  value: { flexShrink: 1, fontSize: 14 },
});

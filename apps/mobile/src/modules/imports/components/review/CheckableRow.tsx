import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { Checkbox } from "@/components/Checkbox";
import { Icon } from "@/components/Icon";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { makeStyles, size, space, useTheme } from "@/theme";

import type { EntryTag } from "../../model/reviewLabels";

interface CheckableRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Why the student should check this row. It adds the yellow mark. */
  warning?: string;
  tags?: EntryTag[];
  checkboxLabel?: string;
  isChecked: boolean;
  /** Without it, an icon replaces the checkbox. */
  onCheck?: (isChecked: boolean) => void;
  onEdit: () => void;
}

/** A review row: a checkbox, a summary that opens the editor, and `children` below them. */
export function CheckableRow({
  title,
  subtitle,
  warning,
  tags = [],
  checkboxLabel = `Include ${title}`,
  isChecked,
  onCheck,
  onEdit,
  children,
}: CheckableRowProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const labelParts = [`Edit ${title}`, subtitle, warning, ...tags.map((tag) => tag.label)];

  return (
    <View>
      <View style={styles.row}>
        {onCheck ? (
          <Checkbox label={checkboxLabel} isChecked={isChecked} onChange={onCheck} />
        ) : (
          <View style={styles.icon}>
            <Icon name="library" color={colors.primary} />
          </View>
        )}
        <Touchable
          aria-label={labelParts.filter(Boolean).join(", ")}
          onPress={() => onEdit()}
          style={styles.summary}
        >
          <View style={styles.texts}>
            <Text variant="rowTitle" color={isChecked ? "text" : "textSecondary"}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textSecondary" numberOfLines={5}>
                {subtitle}
              </Text>
            ) : null}
            {warning ? (
              <Text variant="caption" color="warning">
                {warning}
              </Text>
            ) : null}
            {tags.length > 0 && (
              <View style={styles.tags}>
                {tags.map(({ label, tone }) => (
                  <Tag key={label} label={label} tone={tones[tone]} />
                ))}
              </View>
            )}
          </View>
          {warning ? (
            <Icon name="alert-circle" size={22} color={colors.warningMark} />
          ) : (
            <Icon name="create-outline" size={19} />
          )}
        </Touchable>
      </View>
      {children ? <View style={styles.details}>{children}</View> : null}
      {warning ? <View style={styles.mark} /> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: space.xs },
  icon: { width: size.touchTarget, alignItems: "center" },
  summary: {
    flex: 1,
    minHeight: size.row,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: 10,
    paddingRight: 14,
  },
  texts: { flex: 1 },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: space.xs, marginTop: space.xs },
  details: {
    gap: space.sm,
    paddingLeft: space.xs + size.touchTarget,
    paddingRight: 14,
    paddingBottom: space.md,
  },
  mark: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    width: space.xs,
    backgroundColor: colors.warningMark,
  },
}));

import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { Field, type FieldProps } from "@/components/form/Field";
import type { FieldBinding } from "@/components/form/useForm";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useTimeSettings } from "@/lib/ClockProvider";
import { DAYS_PER_WEEK, formatWeekday, listWeekdays } from "@/lib/time";
import { COMPACT_FONT_SCALE, makeStyles, radius, size, space } from "@/theme";

const SINGLE_ROW_WINDOW_WIDTH = DAYS_PER_WEEK * size.touchTarget + 2 * space.lg;
const TARGET_PADDING = space.xs / 2;

/** Seven toggles. The value holds ISO weekdays in ascending order. */
export function WeekdaysField({
  value,
  onChange,
  ...field
}: FieldProps & FieldBinding<number[]>): ReactElement {
  const styles = useStyles();
  const { firstWeekday } = useTimeSettings();
  const fitsSingleRow = useWindowDimensions().width >= SINGLE_ROW_WINDOW_WIDTH;

  function toggleWeekday(weekday: number): void {
    onChange(
      value.includes(weekday)
        ? value.filter((selected) => selected !== weekday)
        : [...value, weekday].sort((a, b) => a - b),
    );
  }

  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={styles.toggles}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, "dddd")}
            aria-checked={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.target, fitsSingleRow ? styles.equalWidth : styles.quarterWidth]}
          >
            <View style={[styles.toggle, value.includes(weekday) && styles.selected]}>
              <Text
                variant="captionStrong"
                color={value.includes(weekday) ? "onPrimary" : "textSecondary"}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {formatWeekday(weekday)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toggles: { flexDirection: "row", flexWrap: "wrap", margin: -TARGET_PADDING },
  target: { padding: TARGET_PADDING },
  equalWidth: { flex: 1 },
  quarterWidth: { width: "25%" },
  toggle: {
    minHeight: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

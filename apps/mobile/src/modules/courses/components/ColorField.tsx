import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { CourseColor } from "@/api/generated";
import { Field, type FieldProps } from "@/components/form/Field";
import type { FieldBinding } from "@/components/form/useForm";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { COURSE_PALETTE, radius, size, space, useTheme } from "@/theme";

const SWATCH_SIZE = 32;
const SINGLE_ROW_WINDOW_WIDTH = COURSE_PALETTE.length * size.touchTarget + 2 * space.lg;

export function ColorField({
  value,
  onChange,
  ...field
}: FieldProps & FieldBinding<CourseColor>): ReactElement {
  const { colors, scheme } = useTheme();
  const fitsSingleRow = useWindowDimensions().width >= SINGLE_ROW_WINDOW_WIDTH;

  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.swatches}>
        {COURSE_PALETTE.map((swatch) => {
          const isSelected = swatch.light.foreground === value;
          const color = swatch[scheme].foreground;
          return (
            <Touchable
              key={swatch.name}
              role="radio"
              aria-label={swatch.name}
              aria-checked={isSelected}
              onPress={() => onChange(swatch.light.foreground)}
              style={[styles.target, !fitsSingleRow && styles.quarterWidth]}
            >
              <View style={[styles.ring, isSelected && { borderWidth: 2, borderColor: color }]}>
                <View style={[styles.swatch, { backgroundColor: color }]}>
                  {isSelected && <Icon name="checkmark-sharp" size={18} color={colors.onPrimary} />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: "row", flexWrap: "wrap" },
  target: { flexGrow: 1, alignItems: "center" },
  quarterWidth: { flexBasis: "25%" },
  ring: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});

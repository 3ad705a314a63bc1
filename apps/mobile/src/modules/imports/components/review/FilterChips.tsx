import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { space, useTheme } from "@/theme";

import type { FilterOption, ReviewFilter } from "../../model/reviewRows";

interface FilterChipsProps {
  options: FilterOption[];
  value: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

export function FilterChips({ options, value, onChange }: FilterChipsProps): ReactElement {
  const { tones } = useTheme();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Show"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {options.map(({ filter, label, count }) => (
        <Chip
          key={filter}
          label={`${label} ${count}`}
          icon={filter === "flagged" ? "alert-circle" : undefined}
          tone={filter === "flagged" ? tones.warning : undefined}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -space.lg, marginVertical: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
});

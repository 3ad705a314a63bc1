import { useFocusEffect } from "expo-router";
import { type ReactElement, useCallback } from "react";
import { BackHandler, StyleSheet, View } from "react-native";

import { SearchField } from "@/components/SearchField";
import { TextButton } from "@/components/TextButton";
import { space } from "@/theme";

interface SearchHeaderProps {
  query: string;
  onChange: (query: string) => void;
  /** Called for Cancel and for Android's Back. */
  onCancel: () => void;
}

export function SearchHeader({ query, onChange, onCancel }: SearchHeaderProps): ReactElement {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onCancel();
        return true;
      });
      return () => subscription.remove();
    }, [onCancel]),
  );

  return (
    <View style={styles.header}>
      <View style={styles.field}>
        <SearchField label="Courses, assignments" value={query} onChange={onChange} autoFocus />
      </View>
      <TextButton label="Cancel" accessibilityLabel="Cancel search" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 11,
  },
  field: { flex: 1 },
});

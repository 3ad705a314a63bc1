import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Assignment } from "@/api/generated";
import { Touchable } from "@/components/Touchable";
import { useRow } from "@/sync/hooks";
import { fontFamily, radius, space, useTheme } from "@/theme";

import { abbreviateTitle } from "../../model/labels";
import { GridText } from "./GridText";

interface DueMarkerProps {
  assignments: Assignment[];
  onOpenDay: () => void;
}

/** Shows a day's first deadline and how many follow. One opens its detail; several open the day. */
export function DueMarker({ assignments, onOpenDay }: DueMarkerProps): ReactElement | null {
  const { colors, getCourseTone } = useTheme();
  const [first, ...others] = assignments;
  const course = useRow("courses", first?.courseId);
  if (!first) {
    return null;
  }

  const { foreground, fill } = getCourseTone(course?.color);
  const isDone = first.status === "done";
  const hasOthers = others.length > 0;
  const titles = hasOthers ? `${first.title} and ${others.length} more` : first.title;

  return (
    <Touchable
      aria-label={`${titles}, ${isDone ? "done" : "due"}`}
      onPress={hasOthers ? onOpenDay : () => router.navigate(`/assignment/${first.id}`)}
      style={styles.cell}
    >
      <View style={[styles.marker, { backgroundColor: isDone ? fill : foreground }]}>
        <GridText
          style={[
            isDone ? styles.done : styles.open,
            { color: isDone ? foreground : colors.onPrimary },
          ]}
        >
          {abbreviateTitle(first)}
        </GridText>
      </View>
      {hasOthers && <GridText>+{others.length}</GridText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, gap: 1, paddingTop: space.xs, paddingHorizontal: 1 },
  marker: { height: 23, justifyContent: "center", borderRadius: radius.block },
  open: { fontFamily: fontFamily.bold },
  done: { textDecorationLine: "line-through" },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useRowsById } from "@/sync/hooks";
import { radius, useTheme } from "@/theme";

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 6;

interface CourseItem {
  id: string;
  courseId: string | null;
}

interface CourseDotsProps {
  /** Drawn first, as filled dots. */
  items: readonly CourseItem[];
  /** Drawn as rings, while there is room. */
  secondaryItems?: readonly CourseItem[];
}

/** Summarises a day as dots in its items' course colours. */
export function CourseDots({ items, secondaryItems = [] }: CourseDotsProps): ReactElement {
  const { getCourseTone } = useTheme();
  const coursesById = useRowsById("courses");

  return (
    <View style={styles.dots}>
      {[...items, ...secondaryItems].slice(0, MAX_DOT_COUNT).map(({ id, courseId }, index) => {
        const course = courseId === null ? undefined : coursesById.get(courseId);
        const { foreground } = getCourseTone(course?.color);
        const fill = index < items.length ? { backgroundColor: foreground } : styles.ring;
        return <View key={id} style={[styles.dot, { borderColor: foreground }, fill]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { height: DOT_SIZE, flexDirection: "row", gap: 2 },
  dot: { width: DOT_SIZE, borderRadius: radius.pill },
  ring: { borderWidth: 1, opacity: 0.6 },
});

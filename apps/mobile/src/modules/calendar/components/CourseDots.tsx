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
  items: readonly CourseItem[];
  isFaint?: boolean;
}

/** Summarises a day as dots in its items' course colours. */
export function CourseDots({ items, isFaint = false }: CourseDotsProps): ReactElement {
  const { getCourseTone } = useTheme();
  const coursesById = useRowsById("courses");
  const dot = isFaint ? styles.faintDot : styles.dot;

  return (
    <View style={styles.dots}>
      {items.slice(0, MAX_DOT_COUNT).map(({ id, courseId }) => {
        const course = courseId === null ? undefined : coursesById.get(courseId);
        const { foreground } = getCourseTone(course?.color);
        return <View key={id} style={[dot, { backgroundColor: foreground }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { height: DOT_SIZE, flexDirection: "row", alignItems: "center", gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
  faintDot: { width: 3, height: 3, borderRadius: radius.pill, opacity: 0.5 },
});

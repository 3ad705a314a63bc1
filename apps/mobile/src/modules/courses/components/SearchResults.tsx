import { router } from "expo-router";
import { memo, type ReactElement, useMemo } from "react";
import { StyleSheet } from "react-native";

import type { Assignment, Course } from "@/api/generated";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { ScreenSectionList } from "@/components/layout/ScreenSectionList";
import { ListRow } from "@/components/ListRow";
import { EmptyState } from "@/components/states/EmptyState";
import { joinDetails } from "@/lib/text";
import { AssignmentRow } from "@/modules/assignments/components/AssignmentRow";
import { useRows, useRowsById } from "@/sync/hooks";
import { useTheme } from "@/theme";

import { buildSearchIndex, findMatches } from "../model/search";

/** Memoised, so that typing stays responsive while a deferred `query` renders. */
export const SearchResults = memo(function SearchResults({
  query,
}: {
  query: string;
}): ReactElement {
  const { getCourseTone } = useTheme();
  const courses = useRows("courses");
  const coursesById = useRowsById("courses");
  const assignments = useRows("assignments");
  const index = useMemo(() => buildSearchIndex(courses, assignments), [courses, assignments]);
  const matchedCourses = findMatches(index.courses, query);
  const matchedAssignments = findMatches(index.assignments, query);

  if (matchedCourses.length === 0 && matchedAssignments.length === 0) {
    // The keyboard is open, so the message stays at the top instead of in the centre.
    return (
      <ScreenScrollView contentContainerStyle={styles.topAligned}>
        <EmptyState
          icon="search"
          title="No matches"
          message="Try a course's name or code, or a word from an assignment's title."
        />
      </ScreenScrollView>
    );
  }

  function renderRow(row: Course | Assignment): ReactElement {
    return "courseId" in row ? (
      <AssignmentRow assignment={row} course={coursesById.get(row.courseId)} hasCourseTag />
    ) : (
      <ListRow
        icon="book"
        iconTone={getCourseTone(row.color)}
        title={row.name}
        subtitle={joinDetails(row.code, row.term)}
        onPress={() => router.navigate(`/course/${row.id}`)}
      />
    );
  }

  return (
    <ScreenSectionList<Course | Assignment>
      sections={[
        { title: "Courses", rows: matchedCourses },
        {
          title: "Assignments",
          rows: matchedAssignments.filter(({ status }) => status === "open"),
        },
        {
          title: "Done",
          rows: matchedAssignments.filter(({ status }) => status === "done").reverse(),
        },
      ]}
      renderRow={renderRow}
    />
  );
});

const styles = StyleSheet.create({
  topAligned: { flexGrow: 0 },
});

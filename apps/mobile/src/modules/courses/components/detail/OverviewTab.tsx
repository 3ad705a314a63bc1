import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Course } from "@/api/generated";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { ListRow } from "@/components/ListRow";
import { NotesCard } from "@/components/NotesCard";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { useTimeSettings } from "@/lib/ClockProvider";
import { PendingImportCard } from "@/modules/imports/components/PendingImportCard";
import { usePendingImports } from "@/modules/imports/hooks/usePendingImports";
import { useRefreshControl } from "@/sync/useRefreshControl";
import { space, useTheme } from "@/theme";

import { formatDateRange } from "../../model/labels";
import { UpNextSection } from "./UpNextSection";

const UNSET_LABEL = "Not set";

export function OverviewTab({ course }: { course: Course }): ReactElement {
  const settings = useTimeSettings();
  const refreshControl = useRefreshControl();
  const tone = useTheme().getCourseTone(course.color);
  const pendingImports = usePendingImports().filter(({ courseId }) => courseId === course.id);

  function editCourse(): void {
    router.navigate(`/course/${course.id}/edit`);
  }

  return (
    <ScreenScrollView refreshControl={refreshControl}>
      {pendingImports.map((item) => (
        <View key={item.id} style={styles.importCard}>
          <PendingImportCard syllabusImport={item} />
        </View>
      ))}
      <UpNextSection course={course} />
      <SectionHeader
        title="Details"
        action={{ label: "Edit", accessibilityLabel: "Edit details", onPress: editCourse }}
      />
      <RowGroup>
        <ListRow
          icon="person"
          iconTone={tone}
          title="Instructor"
          value={course.instructor || UNSET_LABEL}
        />
        <ListRow icon="bookmark" iconTone={tone} title="Term" value={course.term || UNSET_LABEL} />
        <ListRow
          icon="calendar-clear"
          iconTone={tone}
          title="Dates"
          value={formatDateRange(course, settings) || UNSET_LABEL}
        />
      </RowGroup>
      <SectionHeader title="Grading notes" />
      <NotesCard
        notes={course.gradingNotes}
        prompt="Add how this course is graded."
        onEdit={editCourse}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  importCard: { marginTop: space.md },
});

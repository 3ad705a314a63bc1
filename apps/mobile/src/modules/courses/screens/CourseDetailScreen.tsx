import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { showToast } from "@/components/overlays/toast";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useIsNarrowLayout } from "@/lib/useIsNarrowLayout";
import { useRow } from "@/sync/hooks";
import { buildDelete } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";
import { space, useTheme } from "@/theme";

import { AssignmentsTab } from "../components/detail/AssignmentsTab";
import { CourseHeading } from "../components/detail/CourseHeading";
import { CourseMenu } from "../components/detail/CourseMenu";
import { ModulesTab } from "../components/detail/ModulesTab";
import { OverviewTab } from "../components/detail/OverviewTab";
import { ResourcesTab } from "../components/detail/ResourcesTab";
import { ScheduleTab } from "../components/detail/ScheduleTab";
import { MissingRowScreen } from "../components/MissingRowScreen";

const TABS = [
  { value: "overview", label: "Overview", Content: OverviewTab },
  { value: "schedule", label: "Schedule", Content: ScheduleTab },
  { value: "assignments", label: "Assignments", Content: AssignmentsTab },
  { value: "modules", label: "Modules", Content: ModulesTab },
  { value: "resources", label: "Resources", Content: ResourcesTab },
] as const;

export function CourseDetailScreen(): ReactElement {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const { getCourseTone } = useTheme();
  const { mutate } = useMutations();
  const course = useRow("courses", id);
  const isNarrow = useIsNarrowLayout();
  const [isClosing, setIsClosing] = useState(false);

  function deleteCourse(): void {
    setIsClosing(true);
    mutate(buildDelete("courses", id));
    // The previous screen may be one of the deleted assignments.
    router.dismissTo("/courses");
    showToast({ message: "Course deleted" });
  }

  if (!course) {
    return isClosing ? <Screen /> : <MissingRowScreen itemName="course" />;
  }

  const tone = getCourseTone(course.color);
  const selectedTab = TABS.find(({ value }) => value === tab) ?? TABS[0];
  return (
    <Screen tint={tone.fill}>
      <ScreenHeader action={<CourseMenu course={course} onDelete={deleteCourse} />} />
      <View style={styles.header}>
        <CourseHeading course={course} />
        <View style={isNarrow && styles.widenedTabs}>
          <SegmentedControl
            options={TABS}
            value={selectedTab.value}
            onChange={(value) => router.setParams({ tab: value })}
            selectedColor={tone.foreground}
          />
        </View>
      </View>
      <selectedTab.Content course={course} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xs },
  // Reveals the start of the last tab, which shows that the tabs scroll.
  widenedTabs: { marginHorizontal: -space.md },
});

import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Course } from "@/api/generated";
import { ScreenList } from "@/components/layout/ScreenList";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { SectionHeader } from "@/components/SectionHeader";
import { EmptyState } from "@/components/states/EmptyState";
import { useNowMs } from "@/lib/ClockProvider";
import { PendingImportCard } from "@/modules/imports/components/PendingImportCard";
import { PENDING_IMPORTS_QUERY_KEY } from "@/modules/imports/data/importQueries";
import { usePendingImports } from "@/modules/imports/hooks/usePendingImports";
import { isImportRunning } from "@/modules/imports/model/importStatus";
import { useRows } from "@/sync/hooks";
import { useRefreshControl } from "@/sync/useRefreshControl";

import { useCoursesByStatus } from "../hooks/useCoursesByStatus";
import { type CourseSummary, summarizeCourses } from "../model/courseSummary";
import { CourseSummaryCard } from "./CourseSummaryCard";

const PAST_HEADER = "pastHeader";

type ListItem = CourseSummary | typeof PAST_HEADER;

export function CourseList(): ReactElement {
  const queryClient = useQueryClient();
  const refreshControl = useRefreshControl(() =>
    queryClient.refetchQueries({ queryKey: PENDING_IMPORTS_QUERY_KEY }),
  );
  const { currentCourses, pastCourses } = useCoursesByStatus();
  const [isPastExpanded, setIsPastExpanded] = useState(false);
  const items = useListItems(currentCourses, pastCourses, isPastExpanded);

  const pendingImports = usePendingImports();
  const badgeImports = pendingImports.filter((item) => item.courseId && isImportRunning(item));
  const cardImports = pendingImports.filter((item) => !badgeImports.includes(item));
  const isEmpty = currentCourses.length === 0 && pendingImports.length === 0;

  if (isEmpty && pastCourses.length === 0) {
    return (
      <ScreenScrollView refreshControl={refreshControl}>
        <AddCoursePrompt title="No courses yet" />
      </ScreenScrollView>
    );
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item === PAST_HEADER) {
      return (
        <PastCoursesHeader
          courseCount={pastCourses.length}
          isExpanded={isPastExpanded}
          onToggle={() => setIsPastExpanded(!isPastExpanded)}
        />
      );
    }
    const isImporting = badgeImports.some(({ courseId }) => courseId === item.course.id);
    return (
      <View style={styles.item}>
        <CourseSummaryCard summary={item} isImporting={isImporting} />
      </View>
    );
  }

  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => (item === PAST_HEADER ? item : item.course.id)}
      getItemType={(item) => (item === PAST_HEADER ? item : "course")}
      renderItem={renderItem}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <>
          {isEmpty && <AddCoursePrompt title="Ready for a new term?" />}
          {cardImports.map((item) => (
            <View key={item.id} style={styles.item}>
              <PendingImportCard syllabusImport={item} />
            </View>
          ))}
        </>
      }
    />
  );
}

function useListItems(
  currentCourses: readonly Course[],
  pastCourses: readonly Course[],
  isPastExpanded: boolean,
): ListItem[] {
  const assignments = useRows("assignments");
  const sessions = useRows("sessions");
  const nowMs = useNowMs();

  return useMemo(() => {
    const visibleCourses = isPastExpanded ? [...currentCourses, ...pastCourses] : currentCourses;
    const items: ListItem[] = summarizeCourses(visibleCourses, assignments, sessions, nowMs);
    if (pastCourses.length > 0) {
      items.splice(currentCourses.length, 0, PAST_HEADER);
    }
    return items;
  }, [currentCourses, pastCourses, isPastExpanded, assignments, sessions, nowMs]);
}

function AddCoursePrompt({ title }: { title: string }): ReactElement {
  return (
    <EmptyState
      icon="library"
      title={title}
      message="Upload a syllabus, or enter a course by hand."
      action={{ label: "Add a course", icon: "add", onPress: () => router.navigate("/add-course") }}
    />
  );
}

interface PastCoursesHeaderProps {
  courseCount: number;
  isExpanded: boolean;
  onToggle: () => void;
}

function PastCoursesHeader({
  courseCount,
  isExpanded,
  onToggle,
}: PastCoursesHeaderProps): ReactElement {
  return (
    <SectionHeader
      title="Past courses"
      action={{
        label: isExpanded ? "Hide" : `Show ${courseCount}`,
        accessibilityLabel: isExpanded ? "Hide past courses" : "Show past courses",
        icon: isExpanded ? "chevron-up" : "chevron-down",
        onPress: onToggle,
      }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: 10 },
});

import { router } from "expo-router";
import type { ReactElement } from "react";

import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { EmptyState } from "@/components/states/EmptyState";
import { useRefreshControl } from "@/sync/useRefreshControl";

export function FirstCoursePrompt(): ReactElement {
  const refreshControl = useRefreshControl();
  return (
    <ScreenScrollView refreshControl={refreshControl}>
      <EmptyState
        title="Your semester starts here"
        message="Upload a syllabus and we'll find the classes, deadlines and exams for you to check."
        action={{
          label: "Add your first course",
          icon: "add",
          onPress: () => router.navigate("/add-course"),
        }}
      />
    </ScreenScrollView>
  );
}

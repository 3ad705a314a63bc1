import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import type { Course } from "@/api/generated";
import { IconButton } from "@/components/IconButton";
import { ActionSheet, type SheetAction } from "@/components/overlays/ActionSheet";
import { confirmAction } from "@/components/overlays/confirmation";
import { useCourseRows } from "@/sync/hooks";

import { describeCourseDeletion } from "../../model/courseDeletion";

interface CourseMenuProps {
  course: Course;
  /** Called after the student confirms. */
  onDelete: () => void;
}

export function CourseMenu({ course, onDelete }: CourseMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const itemCounts = {
    assignments: useCourseRows("assignments", course.id).length,
    sessions: useCourseRows("sessions", course.id).length,
    modules: useCourseRows("modules", course.id).length,
    resources: useCourseRows("resources", course.id).length,
    events: useCourseRows("events", course.id).length,
  };

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${course.name}?`,
      message: describeCourseDeletion(itemCounts),
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) {
      onDelete();
    }
  }

  const actions: SheetAction[] = [
    {
      title: "Edit course",
      icon: "create",
      onPress: () => router.navigate(`/course/${course.id}/edit`),
    },
    {
      title: "Import a syllabus",
      icon: "document-text",
      onPress: () => router.navigate(`/add-course?courseId=${course.id}`),
    },
    { title: "Delete course", icon: "trash", isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Course menu" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet title={course.name} actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

import { type ReactElement, useState } from "react";

import type { Course, CourseModule } from "@/api/generated";
import { ScreenSectionList } from "@/components/layout/ScreenSectionList";
import type { TextButtonProps } from "@/components/TextButton";
import { useCourseRows } from "@/sync/hooks";
import { buildUpdate } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";
import { useRefreshControl } from "@/sync/useRefreshControl";
import { useTheme } from "@/theme";

import { useRowEditor } from "../../hooks/useRowEditor";
import { planModuleMove, sortModules } from "../../model/moduleOrder";
import { createAddAction } from "./addAction";
import { EmptyTab } from "./EmptyTab";
import { ModuleRow, MovableModuleRow } from "./ModuleRow";
import { ModuleSheet } from "./ModuleSheet";

export function ModulesTab({ course }: { course: Course }): ReactElement {
  const tone = useTheme().getCourseTone(course.color);
  const { mutate } = useMutations();
  const refreshControl = useRefreshControl();
  const modules = sortModules(useCourseRows("modules", course.id));
  const editor = useRowEditor<CourseModule>();
  const [isReordering, setIsReordering] = useState(false);

  const addAction = createAddAction("Add a module", editor.addRow);
  const reorderAction: TextButtonProps = {
    label: isReordering ? "Done" : "Reorder",
    icon: isReordering ? "checkmark" : "swap-vertical",
    onPress: () => setIsReordering(!isReordering),
  };
  const secondaryAction = isReordering || modules.length > 1 ? reorderAction : undefined;

  function moveModule(fromIndex: number, toIndex: number): void {
    const updates = planModuleMove(modules, fromIndex, toIndex).map(({ courseModule, position }) =>
      buildUpdate("modules", courseModule, { position }),
    );
    mutate(...updates);
  }

  function renderRow(courseModule: CourseModule, index: number): ReactElement {
    const rowProps = { courseModule, index, tone };
    return isReordering ? (
      <MovableModuleRow
        {...rowProps}
        isLast={index === modules.length - 1}
        onMove={(toIndex) => moveModule(index, toIndex)}
      />
    ) : (
      <ModuleRow {...rowProps} onPress={() => editor.editRow(courseModule)} />
    );
  }

  return (
    <>
      {modules.length === 0 ? (
        <EmptyTab
          icon="layers"
          title="No modules yet"
          message="Split the course into units, and list the topics in each."
          addAction={addAction}
        />
      ) : (
        <ScreenSectionList
          sections={[{ title: "Outline", rows: modules, action: addAction, secondaryAction }]}
          renderRow={renderRow}
          refreshControl={refreshControl}
        />
      )}
      {editor.isOpen && (
        <ModuleSheet courseId={course.id} courseModule={editor.row} onClose={editor.closeEditor} />
      )}
    </>
  );
}

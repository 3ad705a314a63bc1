import type { ReactElement } from "react";

import type { Course, Resource } from "@/api/generated";
import { ScreenSectionList } from "@/components/layout/ScreenSectionList";
import { compareText } from "@/lib/text";
import { useCourseRows } from "@/sync/hooks";
import { useRefreshControl } from "@/sync/useRefreshControl";
import { useTheme } from "@/theme";

import { useRowEditor } from "../../hooks/useRowEditor";
import { listModuleOptions } from "../../model/moduleOrder";
import { attachAddAction, createAddAction } from "./addAction";
import { EmptyTab } from "./EmptyTab";
import { ResourceRow } from "./ResourceRow";
import { ResourceSheet } from "./ResourceSheet";

export function ResourcesTab({ course }: { course: Course }): ReactElement {
  const tone = useTheme().getCourseTone(course.color);
  const refreshControl = useRefreshControl();
  const modules = useCourseRows("modules", course.id);
  const resources = useCourseRows("resources", course.id);
  const editor = useRowEditor<Resource>();
  const addAction = createAddAction("Add a resource", editor.addRow);

  const sections = listModuleOptions(modules).map(({ value: moduleId, label }) => ({
    title: moduleId === null ? "Links and notes" : label,
    rows: resources
      .filter((resource) => resource.moduleId === moduleId)
      .sort((a, b) => compareText(a.title, b.title)),
  }));

  return (
    <>
      {resources.length === 0 ? (
        <EmptyTab
          icon="link"
          title="No resources yet"
          message="Keep the textbook, the course website and your own notes together."
          addAction={addAction}
        />
      ) : (
        <ScreenSectionList
          sections={attachAddAction(sections, addAction)}
          renderRow={(resource) => (
            <ResourceRow resource={resource} tone={tone} onEdit={() => editor.editRow(resource)} />
          )}
          refreshControl={refreshControl}
        />
      )}
      {editor.isOpen && (
        <ResourceSheet courseId={course.id} resource={editor.row} onClose={editor.closeEditor} />
      )}
    </>
  );
}

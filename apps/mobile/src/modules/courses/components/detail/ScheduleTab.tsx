import type { ReactElement } from "react";

import type { ClassSession, Course } from "@/api/generated";
import type { SubmitFailure } from "@/components/form/useForm";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { useTimeSettings } from "@/lib/ClockProvider";
import { useCourseRows } from "@/sync/hooks";
import { buildCreate, buildDelete, buildUpdate } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";
import { useRefreshControl } from "@/sync/useRefreshControl";

import { useRowEditor } from "../../hooks/useRowEditor";
import { getDefaultSessionDates, type SessionInput } from "../../model/sessionForm";
import { sortSessions } from "../../model/sessionOrder";
import { SessionSheet } from "../SessionSheet";
import { createAddAction } from "./addAction";
import { EmptyTab } from "./EmptyTab";
import { SessionRow } from "./SessionRow";
import { SkippedDatesSection } from "./SkippedDatesSection";

export function ScheduleTab({ course }: { course: Course }): ReactElement {
  const { today } = useTimeSettings();
  const { mutate, submit } = useMutations();
  const refreshControl = useRefreshControl();
  const sessions = sortSessions(useCourseRows("sessions", course.id));
  const editor = useRowEditor<ClassSession>();
  const addAction = createAddAction("Add a class time", editor.addRow);

  function saveSession(input: SessionInput): Promise<SubmitFailure | void> {
    return submit(
      editor.row
        ? buildUpdate("sessions", editor.row, input)
        : buildCreate("sessions", { ...input, courseId: course.id }),
    );
  }

  function deleteSession(): void {
    if (editor.row) {
      mutate(buildDelete("sessions", editor.row.id));
    }
    editor.closeEditor();
  }

  return (
    <>
      {sessions.length === 0 ? (
        <EmptyTab
          icon="time"
          title="No class times yet"
          message="Add lectures, labs and office hours to see them in your calendar."
          addAction={addAction}
        />
      ) : (
        <ScreenScrollView refreshControl={refreshControl}>
          <SectionHeader title="Class times" action={addAction} />
          <RowGroup>
            {sessions.map((session) => (
              <SessionRow
                key={session.id}
                session={session}
                course={course}
                onPress={() => editor.editRow(session)}
              />
            ))}
          </RowGroup>
          <SkippedDatesSection sessions={sessions} />
        </ScreenScrollView>
      )}
      {editor.isOpen && (
        <SessionSheet
          session={editor.row}
          defaultDates={getDefaultSessionDates(course, today)}
          onSubmit={saveSession}
          onDelete={deleteSession}
          onClose={editor.closeEditor}
        />
      )}
    </>
  );
}

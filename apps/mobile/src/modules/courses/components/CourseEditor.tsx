import type { ReactElement } from "react";

import type { Course } from "@/api/generated";
import { FormScreen } from "@/components/form/FormScreen";
import { useTimeSettings } from "@/lib/ClockProvider";
import { useTheme } from "@/theme";

import { useCourseEditForm } from "../hooks/useCourseEditForm";
import { getDefaultSessionDates } from "../model/sessionForm";
import { CourseFormFields } from "./CourseFormFields";
import { SessionDraftsField } from "./SessionDraftsField";

interface CourseEditorProps {
  /** Omitted for a new course. */
  course?: Course;
  onSaved: (courseId: string) => void;
}

export function CourseEditor({ course, onSaved }: CourseEditorProps): ReactElement {
  const { today } = useTimeSettings();
  const { getCourseTone } = useTheme();
  const form = useCourseEditForm(course, onSaved);

  return (
    <FormScreen title={course ? "Edit course" : "New course"} form={form}>
      <CourseFormFields form={form}>
        <SessionDraftsField
          defaultDates={getDefaultSessionDates(form.values, today)}
          tone={getCourseTone(form.values.color)}
          {...form.bindField("sessions")}
        />
      </CourseFormFields>
    </FormScreen>
  );
}

import { type ReactElement, useState } from "react";

import { FormSheet } from "@/components/form/FormSheet";
import type { Form, SubmitFailure } from "@/components/form/useForm";
import { showToast } from "@/components/overlays/toast";
import { TextButton } from "@/components/TextButton";
import { useTimeSettings } from "@/lib/ClockProvider";
import { addDays, type LocalDate } from "@/lib/time";
import { CourseField } from "@/modules/courses/components/CourseField";
import { ModuleField } from "@/modules/courses/components/ModuleField";
import { useCoursesByStatus } from "@/modules/courses/hooks/useCoursesByStatus";
import { useRow } from "@/sync/hooks";
import { buildCreate } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";

import { toAssignmentFormValues } from "../model/assignmentForm";
import {
  type AssignmentSeriesValues,
  createAssignmentSeriesSchema,
  type LinkedAssignmentInput,
} from "../model/linkedAssignmentForm";
import { DueFields, KindField, NotesField, TitleField, WeightField } from "./AssignmentFormFields";
import { WeeklyRepeatField } from "./WeeklyRepeatField";

interface QuickAddAssignmentSheetProps {
  /** Without it, the student chooses the course. */
  courseId?: string;
  /** Defaults to tomorrow. */
  dueDate?: LocalDate;
  onClose: () => void;
}

export function QuickAddAssignmentSheet({
  courseId,
  dueDate,
  onClose,
}: QuickAddAssignmentSheetProps): ReactElement {
  const { timeZone, today } = useTimeSettings();
  const { submit } = useMutations();
  const { currentCourses } = useCoursesByStatus();
  const onlyCourse = currentCourses.length === 1 ? currentCourses[0] : undefined;

  const initialValues: AssignmentSeriesValues = {
    ...toAssignmentFormValues({}, timeZone),
    dueDate: dueDate ?? addDays(today, 1),
    courseId: courseId ?? onlyCourse?.id ?? null,
    moduleId: null,
    repeatUntil: null,
  };

  async function createAssignments(series: LinkedAssignmentInput[]): Promise<SubmitFailure | void> {
    const failure = await submit(...series.map((input) => buildCreate("assignments", input)));
    if (failure) {
      return failure;
    }
    showToast({
      message: series.length === 1 ? "Assignment added" : `${series.length} assignments added`,
    });
  }

  return (
    <FormSheet
      title="New assignment"
      initialValues={initialValues}
      schema={createAssignmentSeriesSchema(timeZone)}
      onSubmit={createAssignments}
      onClose={onClose}
    >
      {(form) => <QuickAddFields form={form} hasCourseField={courseId === undefined} />}
    </FormSheet>
  );
}

interface QuickAddFieldsProps {
  form: Form<AssignmentSeriesValues>;
  hasCourseField: boolean;
}

function QuickAddFields({ form, hasCourseField }: QuickAddFieldsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { courseId, dueDate } = form.values;
  const course = useRow("courses", courseId);

  return (
    <>
      <TitleField form={form} />
      {hasCourseField && (
        <CourseField
          {...form.bindField("courseId")}
          onChange={(id) => form.setValues({ courseId: id, moduleId: null })}
        />
      )}
      <KindField form={form} />
      <DueFields form={form} />
      {dueDate !== null && (
        <WeeklyRepeatField
          firstDate={dueDate}
          itemName="numbered assignment"
          suggestedDate={course?.endDate}
          {...form.bindField("repeatUntil")}
        />
      )}
      {isExpanded ? (
        <>
          <WeightField form={form} />
          {course && <ModuleField courseId={course.id} {...form.bindField("moduleId")} />}
          <NotesField form={form} />
        </>
      ) : (
        <TextButton label="More details" icon="chevron-down" onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}

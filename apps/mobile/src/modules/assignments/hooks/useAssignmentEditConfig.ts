import { useState } from "react";

import type { Assignment } from "@/api/generated";
import type { FormConfig } from "@/components/form/useForm";
import { useTimeSettings } from "@/lib/ClockProvider";
import { buildUpdate } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";

import { resolveDueAt, toAssignmentFormValues } from "../model/assignmentForm";
import {
  createLinkedAssignmentSchema,
  type LinkedAssignmentInput,
  type LinkedAssignmentValues,
} from "../model/linkedAssignmentForm";

/** Configures a form that saves only the fields changed since it opened. */
export function useAssignmentEditConfig(
  assignment: Assignment,
): FormConfig<LinkedAssignmentValues, LinkedAssignmentInput> {
  const { submit } = useMutations();
  const settings = useTimeSettings();
  const [{ original, timeZone }] = useState({ original: assignment, timeZone: settings.timeZone });
  const ownValues = toAssignmentFormValues(original, timeZone);
  // The form drops seconds and cannot tell the two passes of a repeated daylight-saving hour
  // apart, so changes are measured against the instant that the untouched form outputs.
  const baseline = { ...original, dueAt: resolveDueAt(ownValues, timeZone).dueAt };

  return {
    initialValues: { ...ownValues, courseId: original.courseId, moduleId: original.moduleId },
    schema: createLinkedAssignmentSchema(timeZone),
    onSubmit: (input) => submit(buildUpdate("assignments", baseline, input)),
  };
}

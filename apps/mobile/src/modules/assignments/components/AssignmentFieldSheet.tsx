import type { ReactElement } from "react";

import type { Assignment } from "@/api/generated";
import { FormSheet } from "@/components/form/FormSheet";

import { useAssignmentEditConfig } from "../hooks/useAssignmentEditConfig";
import { DueFields, NotesField, WeightField } from "./AssignmentFormFields";

const EDITORS = {
  due: { title: "When is it due?", Fields: DueFields },
  weight: { title: "How much does it count?", Fields: WeightField },
  notes: { title: "Edit notes", Fields: NotesField },
};

export type EditableField = keyof typeof EDITORS;

interface AssignmentFieldSheetProps {
  assignment: Assignment;
  field: EditableField;
  onClose: () => void;
}

/** Edits one field of an assignment without leaving its detail screen. */
export function AssignmentFieldSheet({
  assignment,
  field,
  onClose,
}: AssignmentFieldSheetProps): ReactElement {
  const config = useAssignmentEditConfig(assignment);
  const { title, Fields } = EDITORS[field];

  return (
    <FormSheet title={title} onClose={onClose} {...config}>
      {(form) => <Fields form={form} />}
    </FormSheet>
  );
}

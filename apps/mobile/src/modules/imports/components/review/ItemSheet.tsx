import type { FormikValues } from "formik";
import type { ComponentType, ReactElement } from "react";

import { FormSheet } from "@/components/form/FormSheet";
import type { Form, FormConfig } from "@/components/form/useForm";
import { useTimeSettings } from "@/lib/ClockProvider";
import {
  AssignmentFormFields,
  DueFields,
  TitleField,
} from "@/modules/assignments/components/AssignmentFormFields";
import {
  type AssignmentFormValues,
  createAssignmentSchema,
  toAssignmentFormValues,
} from "@/modules/assignments/model/assignmentForm";
import { ModuleFormFields } from "@/modules/courses/components/ModuleFormFields";
import { ResourceFormFields } from "@/modules/courses/components/ResourceFormFields";
import { SessionFormFields } from "@/modules/courses/components/SessionFormFields";
import { moduleSchema, toModuleFormValues } from "@/modules/courses/model/moduleForm";
import { resourceSchema, toResourceFormValues } from "@/modules/courses/model/resourceForm";
import { sessionSchema, toSessionFormValues } from "@/modules/courses/model/sessionForm";

import type { DraftItem } from "../../model/draft";
import type { ReviewEntry } from "../../model/review";
import { ITEM_NOUNS } from "../../model/reviewLabels";
import { SourceQuote } from "./SourceQuote";

interface ItemSheetProps {
  item: DraftItem;
  /** Undefined for an item that is being added. */
  entry: ReviewEntry | undefined;
  onSubmit: (item: DraftItem) => void;
  onClose: () => void;
}

/** Edits a draft item with the planner's own form for its type. */
export function ItemSheet({ item, entry, onSubmit, onClose }: ItemSheetProps): ReactElement {
  const { timeZone } = useTimeSettings();

  function renderSheet<Values extends FormikValues, Output>(
    Fields: ComponentType<{ form: Form<Values> }>,
    config: FormConfig<Values, Output>,
  ): ReactElement {
    return (
      <FormSheet
        title={`${entry ? "Edit" : "Add"} ${ITEM_NOUNS[item.type]}`}
        submitLabel={entry ? "Done" : "Add"}
        onClose={onClose}
        {...config}
      >
        {(form) => (
          <>
            <SourceQuote evidence={item.extracted} />
            <Fields form={form} />
          </>
        )}
      </FormSheet>
    );
  }

  switch (item.type) {
    case "sessions":
      return renderSheet(SessionFormFields, {
        initialValues: toSessionFormValues(item.fields),
        schema: sessionSchema,
        onSubmit: (input) => onSubmit({ ...item, fields: { ...item.fields, ...input } }),
      });
    case "assignments":
      return renderSheet(entry?.movedAssignment ? MoveFields : AssignmentFormFields, {
        initialValues: toAssignmentFormValues(item.fields, timeZone),
        schema: createAssignmentSchema(timeZone),
        onSubmit: (fields) => onSubmit({ ...item, fields }),
      });
    case "modules":
      return renderSheet(ModuleFormFields, {
        initialValues: toModuleFormValues(item.fields),
        schema: moduleSchema,
        onSubmit: (fields) => onSubmit({ ...item, fields }),
      });
    case "resources":
      return renderSheet(ResourceFormFields, {
        initialValues: toResourceFormValues(item.fields),
        schema: resourceSchema,
        onSubmit: (fields) => onSubmit({ ...item, fields }),
      });
  }
}

/** A move changes only the due time. A different title makes the item a new assignment. */
function MoveFields({ form }: { form: Form<AssignmentFormValues> }): ReactElement {
  return (
    <>
      <TitleField form={form} />
      <DueFields form={form} />
    </>
  );
}

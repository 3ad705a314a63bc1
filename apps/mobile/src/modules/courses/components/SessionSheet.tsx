import type { ReactElement } from "react";

import { DeleteButton } from "@/components/DeleteButton";
import { FormSheet } from "@/components/form/FormSheet";
import type { FormConfig } from "@/components/form/useForm";

import {
  type SessionDates,
  type SessionFormValues,
  type SessionInput,
  sessionSchema,
  toSessionFormValues,
} from "../model/sessionForm";
import { SessionFormFields } from "./SessionFormFields";

interface SessionSheetProps extends Pick<FormConfig<SessionFormValues, SessionInput>, "onSubmit"> {
  /** Undefined for a new class time. */
  session: SessionInput | undefined;
  defaultDates: SessionDates;
  submitLabel?: string;
  onDelete: () => void;
  onClose: () => void;
}

export function SessionSheet({
  session,
  defaultDates,
  onDelete,
  ...sheetProps
}: SessionSheetProps): ReactElement {
  return (
    <FormSheet
      {...sheetProps}
      title={session ? "Edit class time" : "New class time"}
      initialValues={toSessionFormValues(session ?? defaultDates)}
      schema={sessionSchema}
      footer={
        session && (
          <DeleteButton
            itemName="class time"
            message="It will leave your calendar in every week. To skip one day, tap that class in Calendar."
            onDelete={onDelete}
          />
        )
      }
    >
      {(form) => <SessionFormFields form={form} />}
    </FormSheet>
  );
}

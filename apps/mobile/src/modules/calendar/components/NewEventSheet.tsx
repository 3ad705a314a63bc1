import type { ReactElement } from "react";

import { FormSheet } from "@/components/form/FormSheet";
import { useTimeSettings } from "@/lib/ClockProvider";
import type { LocalDateTime } from "@/lib/time";
import { WeeklyRepeatField } from "@/modules/assignments/components/WeeklyRepeatField";
import { buildCreate } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";

import { createEventFormValues, createEventSchema } from "../model/eventForm";
import { EventFormFields } from "./EventFormFields";

interface NewEventSheetProps {
  start: LocalDateTime;
  onClose: () => void;
}

export function NewEventSheet({ start, onClose }: NewEventSheetProps): ReactElement {
  const { timeZone } = useTimeSettings();
  const { submit } = useMutations();

  return (
    <FormSheet
      title="New event"
      initialValues={createEventFormValues(start, timeZone)}
      schema={createEventSchema(timeZone)}
      onSubmit={(events) => submit(...events.map((event) => buildCreate("events", event)))}
      onClose={onClose}
    >
      {(form) => (
        <>
          <EventFormFields form={form} />
          <WeeklyRepeatField
            firstDate={form.values.startDate}
            itemName="event"
            {...form.bindField("repeatUntil")}
          />
        </>
      )}
    </FormSheet>
  );
}

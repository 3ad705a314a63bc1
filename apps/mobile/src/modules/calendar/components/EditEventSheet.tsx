import { type ReactElement, useState } from "react";

import type { CalendarEvent } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { FormSheet } from "@/components/form/FormSheet";
import { useTimeSettings } from "@/lib/ClockProvider";
import { useRow } from "@/sync/hooks";
import type { Mutation } from "@/sync/model/mutation";
import { buildCreate, buildUpdate } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";

import {
  createEventSchema,
  type EventInput,
  resolveEventTimes,
  toEventFormValues,
} from "../model/eventForm";
import { EventFormFields } from "./EventFormFields";

interface EditEventSheetProps {
  /** The event as it was when the form opened. */
  original: CalendarEvent;
  onClose: () => void;
}

/** Saves the changed fields, or a new event when another device has deleted `original`. */
export function EditEventSheet({ original, onClose }: EditEventSheetProps): ReactElement {
  const { submit } = useMutations();
  const [timeZone] = useState(useTimeSettings().timeZone);
  const isDeleted = useRow("events", original.id) === undefined;
  const initialValues = toEventFormValues(original, timeZone);

  function buildMutation(input: EventInput): Mutation {
    // Wall-clock values lose seconds and the pass of a repeated daylight-saving hour.
    const baseline = { ...original, ...resolveEventTimes(initialValues, timeZone) };
    return isDeleted ? buildCreate("events", input) : buildUpdate("events", baseline, input);
  }

  return (
    <FormSheet
      title="Edit event"
      submitLabel={isDeleted ? "Save as a new event" : "Save"}
      initialValues={initialValues}
      schema={createEventSchema(timeZone)}
      onSubmit={(series) => submit(...series.map(buildMutation))}
      onClose={onClose}
    >
      {(form) => (
        <>
          {isDeleted && (
            <Banner
              tone="warning"
              icon="trash-bin"
              title="This event was deleted on another device."
            />
          )}
          <EventFormFields form={form} />
        </>
      )}
    </FormSheet>
  );
}

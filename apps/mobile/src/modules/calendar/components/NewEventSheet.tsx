import type { ReactElement } from "react";

import { FormSheet } from "@/components/form/FormSheet";
import type { SubmitFailure } from "@/components/form/useForm";
import { showToast } from "@/components/overlays/toast";
import { useNowMs, useTimeSettings } from "@/lib/ClockProvider";
import { type ClockTime, type LocalDate, toLocalDateTime } from "@/lib/time";
import { WeeklyRepeatField } from "@/modules/assignments/components/WeeklyRepeatField";
import { buildCreate } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";

import {
  createEventFormValues,
  createEventSchema,
  type EventInput,
  getDefaultStartTime,
} from "../model/eventForm";
import { EventFormFields } from "./EventFormFields";

interface NewEventSheetProps {
  date: LocalDate;
  time?: ClockTime;
  onClose: () => void;
}

export function NewEventSheet({ date, time, onClose }: NewEventSheetProps): ReactElement {
  const { timeZone } = useTimeSettings();
  const { submit } = useMutations();
  const now = toLocalDateTime(useNowMs(), timeZone);

  async function createEvents(series: EventInput[]): Promise<SubmitFailure | void> {
    const failure = await submit(...series.map((input) => buildCreate("events", input)));
    if (failure) {
      return failure;
    }
    showToast({ message: series.length === 1 ? "Event added" : `${series.length} events added` });
  }

  return (
    <FormSheet
      title="New event"
      initialValues={createEventFormValues({ date, time: time ?? getDefaultStartTime(date, now) })}
      schema={createEventSchema(timeZone)}
      onSubmit={createEvents}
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

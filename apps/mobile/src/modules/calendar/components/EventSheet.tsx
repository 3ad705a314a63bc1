import { type ReactElement, useState } from "react";

import type { CalendarEvent } from "@/api/generated";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FieldRow } from "@/components/form/FieldRow";
import { FormSheet } from "@/components/form/FormSheet";
import { ListRow } from "@/components/ListRow";
import { confirmAction } from "@/components/overlays/confirmation";
import { Sheet } from "@/components/overlays/Sheet";
import { RowGroup } from "@/components/RowGroup";
import { Text } from "@/components/Text";
import { useTimeSettings } from "@/lib/ClockProvider";
import { useRow } from "@/sync/hooks";
import { buildDelete, buildUpdate } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";
import { useTheme } from "@/theme";

import { createEventSchema, toEventFormValues } from "../model/eventForm";
import { formatEventTimes } from "../model/labels";
import { EventFormFields } from "./EventFormFields";

interface EventSheetProps {
  eventId: string;
  onClose: () => void;
}

/** An event's details, with Edit and Delete. It closes when the event is deleted elsewhere. */
export function EventSheet({ eventId, onClose }: EventSheetProps): ReactElement | null {
  const { getCourseTone } = useTheme();
  const settings = useTimeSettings();
  const { mutate } = useMutations();
  const event = useRow("events", eventId);
  const course = useRow("courses", event?.courseId);
  const [editedEvent, setEditedEvent] = useState<CalendarEvent>();

  async function deleteEvent({ id, title }: CalendarEvent): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Delete this event?",
      message: `“${title}” will be removed from your calendar.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) {
      onClose();
      mutate(buildDelete("events", id));
    }
  }

  if (!event) {
    return null;
  }
  if (editedEvent) {
    return <EditEventSheet original={editedEvent} onClose={onClose} />;
  }
  return (
    <Sheet title={event.title} onClose={onClose}>
      <RowGroup>
        <ListRow icon="time" {...formatEventTimes(event, settings)} />
        {course && (
          <ListRow icon="library" iconTone={getCourseTone(course.color)} title={course.name} />
        )}
      </RowGroup>
      {event.note !== null && (
        <Card>
          <Text selectable>{event.note}</Text>
        </Card>
      )}
      <FieldRow>
        <Button variant="dangerOutline" label="Delete event" onPress={() => deleteEvent(event)} />
        <Button variant="tonal" label="Edit event" onPress={() => setEditedEvent(event)} />
      </FieldRow>
    </Sheet>
  );
}

function EditEventSheet({
  original,
  onClose,
}: {
  original: CalendarEvent;
  onClose: () => void;
}): ReactElement {
  const { timeZone } = useTimeSettings();
  const { submit } = useMutations();

  return (
    <FormSheet
      title="Edit event"
      initialValues={toEventFormValues(original, timeZone)}
      schema={createEventSchema(timeZone)}
      onSubmit={(events) =>
        submit(...events.map((event) => buildUpdate("events", original, event)))
      }
      onClose={onClose}
    >
      {(form) => <EventFormFields form={form} />}
    </FormSheet>
  );
}

import { type ReactElement, useState } from "react";

import type { CalendarEvent } from "@/api/generated";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DeleteButton } from "@/components/DeleteButton";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/overlays/Sheet";
import { RowGroup } from "@/components/RowGroup";
import { Text } from "@/components/Text";
import { useTimeSettings } from "@/lib/ClockProvider";
import { useRow } from "@/sync/hooks";
import { buildDelete } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";
import { useTheme } from "@/theme";

import { formatEventTimes } from "../model/labels";
import { EditEventSheet } from "./EditEventSheet";
import { MissingItemSheet } from "./MissingItemSheet";

interface EventSheetProps {
  eventId: string;
  onClose: () => void;
}

/** An event's details, with Edit and Delete. */
export function EventSheet({ eventId, onClose }: EventSheetProps): ReactElement {
  const { getCourseTone } = useTheme();
  const settings = useTimeSettings();
  const { mutate } = useMutations();
  const event = useRow("events", eventId);
  const course = useRow("courses", event?.courseId);
  const [editedEvent, setEditedEvent] = useState<CalendarEvent>();

  function deleteEvent(): void {
    onClose();
    mutate(buildDelete("events", eventId));
  }

  if (editedEvent) {
    return <EditEventSheet original={editedEvent} onClose={onClose} />;
  }
  if (!event) {
    return <MissingItemSheet itemName="event" onClose={onClose} />;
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
      <Button
        variant="tonal"
        icon="create"
        label="Edit event"
        onPress={() => setEditedEvent(event)}
      />
      <DeleteButton
        itemName="event"
        message={`“${event.title}” will be removed from your calendar.`}
        onDelete={deleteEvent}
      />
    </Sheet>
  );
}

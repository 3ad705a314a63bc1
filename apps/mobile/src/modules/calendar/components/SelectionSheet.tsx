import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";

import { Sheet } from "@/components/overlays/Sheet";
import { useTimeSettings } from "@/lib/ClockProvider";
import { formatLongDate } from "@/lib/time";

import type { CalendarSelection } from "../model/selection";
import { DayAgenda } from "./DayAgenda";
import { EventSheet } from "./EventSheet";
import { NewEventSheet } from "./NewEventSheet";
import { OccurrenceSheet } from "./OccurrenceSheet";

interface SelectionSheetProps {
  selection: CalendarSelection;
  onSelect: (selection: CalendarSelection) => void;
  onClose: () => void;
}

export function SelectionSheet({
  selection,
  onSelect,
  onClose,
}: SelectionSheetProps): ReactElement | null {
  const settings = useTimeSettings();
  const isFocused = useIsFocused();

  switch (selection.type) {
    case "session":
      return <OccurrenceSheet sessionId={selection.id} date={selection.date} onClose={onClose} />;
    case "event":
      return <EventSheet eventId={selection.id} onClose={onClose} />;
    case "newEvent":
      return <NewEventSheet date={selection.date} time={selection.time} onClose={onClose} />;
    case "day":
      // Sheets render above the stack, so this one hides while one of its assignments is open.
      return isFocused ? (
        <Sheet title={formatLongDate(selection.date, settings)} onClose={onClose}>
          <DayAgenda date={selection.date} onSelect={onSelect} />
        </Sheet>
      ) : null;
  }
}

import { router } from "expo-router";
import type { ReactElement } from "react";

import type { ClassSession } from "@/api/generated";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/overlays/Sheet";
import { showToast } from "@/components/overlays/toast";
import { RowGroup } from "@/components/RowGroup";
import { useTimeSettings } from "@/lib/ClockProvider";
import { formatDate, formatLongDate, formatTimeRange, type LocalDate } from "@/lib/time";
import { useRow } from "@/sync/hooks";
import { buildUpdate } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";
import { useTheme } from "@/theme";

import { formatSessionTitle } from "../model/labels";

interface OccurrenceSheetProps {
  sessionId: string;
  date: LocalDate;
  onClose: () => void;
}

/** The details of one class on one day. It closes when the class is deleted elsewhere. */
export function OccurrenceSheet({
  sessionId,
  date,
  onClose,
}: OccurrenceSheetProps): ReactElement | null {
  const settings = useTimeSettings();
  const { mutate } = useMutations();
  const session = useRow("sessions", sessionId);
  const course = useRow("courses", session?.courseId);
  const tone = useTheme().getCourseTone(course?.color);
  if (!session) {
    return null;
  }

  function skipOccurrence(original: ClassSession): void {
    const skippedDates = [...original.skippedDates, date];
    const undo = buildUpdate(
      "sessions",
      { ...original, skippedDates },
      { skippedDates: original.skippedDates },
    );
    onClose();
    mutate(buildUpdate("sessions", original, { skippedDates }));
    showToast({
      message: `No class on ${formatDate(date, settings)}`,
      action: { label: "Undo", onPress: () => mutate(undo) },
    });
  }

  function openSchedule(courseId: string): void {
    onClose();
    router.push(`/course/${courseId}?tab=schedule`);
  }

  return (
    <Sheet title={formatSessionTitle(session, course)} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="time"
          iconTone={tone}
          title={formatLongDate(date, settings)}
          subtitle={formatTimeRange(session.startTime, session.endTime, settings)}
        />
        {session.location !== null && (
          <ListRow icon="location" iconTone={tone} title={session.location} />
        )}
        <ListRow
          icon="library"
          iconTone={tone}
          title="Course schedule"
          onPress={() => openSchedule(session.courseId)}
        />
      </RowGroup>
      <Button
        variant="outline"
        icon="close-circle"
        label="No class this day"
        onPress={() => skipOccurrence(session)}
      />
    </Sheet>
  );
}

import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/overlays/Sheet";
import { showToast } from "@/components/overlays/toast";
import { RowGroup } from "@/components/RowGroup";
import { useTimeSettings } from "@/lib/ClockProvider";
import { formatDate, formatLongDate, formatTimeRange, type LocalDate } from "@/lib/time";
import { useOccurrenceSkipping } from "@/modules/courses/hooks/useOccurrenceSkipping";
import { useRow } from "@/sync/hooks";
import { useTheme } from "@/theme";

import { formatSessionTitle } from "../model/labels";
import { MissingItemSheet } from "./MissingItemSheet";

interface OccurrenceSheetProps {
  sessionId: string;
  date: LocalDate;
  onClose: () => void;
}

/** The details of one class on one day. */
export function OccurrenceSheet({ sessionId, date, onClose }: OccurrenceSheetProps): ReactElement {
  const settings = useTimeSettings();
  const { skipOccurrence, restoreOccurrence } = useOccurrenceSkipping();
  const session = useRow("sessions", sessionId);
  const course = useRow("courses", session?.courseId);
  const tone = useTheme().getCourseTone(course?.color);
  if (!session) {
    return <MissingItemSheet itemName="class" onClose={onClose} />;
  }

  function skipWithUndo(): void {
    onClose();
    skipOccurrence(sessionId, date);
    showToast({
      message: `No class on ${formatDate(date, settings)}`,
      action: { label: "Undo", onPress: () => restoreOccurrence(sessionId, date) },
    });
  }

  function openSchedule(courseId: string): void {
    onClose();
    router.navigate(`/course/${courseId}?tab=schedule`);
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
        onPress={skipWithUndo}
      />
    </Sheet>
  );
}

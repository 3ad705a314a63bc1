import type { ReactElement } from "react";

import type { ClassSession } from "@/api/generated";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { TextButton } from "@/components/TextButton";
import { useTimeSettings } from "@/lib/ClockProvider";
import { useDoubleTapGuard } from "@/lib/DoubleTapGuardProvider";
import { joinDetails } from "@/lib/text";
import { formatDate, formatTime } from "@/lib/time";
import { useTheme } from "@/theme";

import { useOccurrenceSkipping } from "../../hooks/useOccurrenceSkipping";
import { SESSION_KIND_LABELS } from "../../model/labels";
import { listSkippedOccurrences } from "../../model/sessionOccurrences";

export function SkippedDatesSection({
  sessions,
}: {
  sessions: readonly ClassSession[];
}): ReactElement | null {
  const settings = useTimeSettings();
  const { tones } = useTheme();
  const { restoreOccurrence } = useOccurrenceSkipping();
  const runUnlessDoubleTap = useDoubleTapGuard();
  const skippedOccurrences = listSkippedOccurrences(sessions);

  if (skippedOccurrences.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title="No class on" />
      <RowGroup>
        {skippedOccurrences.map(({ session, date }) => {
          const kindLabel = SESSION_KIND_LABELS[session.kind];
          const dateLabel = formatDate(date, settings);
          return (
            <ListRow
              key={`${session.id} ${date}`}
              icon="remove-circle"
              iconTone={tones.neutral}
              title={dateLabel}
              subtitle={joinDetails(kindLabel, formatTime(session.startTime, settings))}
              trailing={
                <TextButton
                  label="Restore"
                  accessibilityLabel={`Restore ${kindLabel.toLowerCase()} on ${dateLabel}`}
                  onPress={() => runUnlessDoubleTap(() => restoreOccurrence(session.id, date))}
                />
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}

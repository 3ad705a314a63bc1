import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SectionHeader } from "@/components/SectionHeader";
import { useNowMs, useTimeSettings } from "@/lib/ClockProvider";
import { toLocalDateTime } from "@/lib/time";
import { OccurrenceSheet } from "@/modules/calendar/components/OccurrenceSheet";
import type { SessionOccurrence } from "@/modules/courses/model/sessionOccurrences";
import { useRows } from "@/sync/hooks";
import { space } from "@/theme";

import {
  findNextClassAfter,
  formatClassStatus,
  formatNextClassStatus,
  listTodaysClasses,
} from "../model/todaysClasses";
import { ClassCard } from "./ClassCard";

/** Today's classes with the next one first. When none is left, the next one is on a later day. */
export function TodaysClasses(): ReactElement | null {
  const sessions = useRows("sessions");
  const settings = useTimeSettings();
  const now = toLocalDateTime(useNowMs(), settings.timeZone);
  const [openOccurrence, setOpenOccurrence] = useState<SessionOccurrence>();

  const classes = listTodaysClasses(sessions, now);
  const laterClass = classes.every(({ hasEnded }) => hasEnded)
    ? findNextClassAfter(sessions, now.date)
    : undefined;
  if (classes.length === 0 && !laterClass) {
    return null;
  }

  return (
    <>
      <SectionHeader title={classes.length === 0 ? "No classes today" : "Today's classes"} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {laterClass && (
          <ClassCard
            occurrence={laterClass}
            status={formatNextClassStatus(laterClass, settings)}
            onPress={setOpenOccurrence}
          />
        )}
        {classes.map((todaysClass, index) => (
          <ClassCard
            key={todaysClass.session.id}
            occurrence={todaysClass}
            status={formatClassStatus(todaysClass, settings)}
            isHighlighted={index === 0 && !todaysClass.hasEnded}
            onPress={setOpenOccurrence}
          />
        ))}
      </ScrollView>
      {openOccurrence && (
        <OccurrenceSheet
          sessionId={openOccurrence.session.id}
          date={openOccurrence.date}
          onClose={() => setOpenOccurrence(undefined)}
        />
      )}
    </>
  );
}

// The negative margins let the cards scroll to the screen's edges and leave room for their shadow.
const styles = StyleSheet.create({
  carousel: { marginHorizontal: -space.lg, marginBottom: -space.md },
  cards: { gap: 10, paddingHorizontal: space.lg, paddingBottom: space.md },
});

import type { LocalDate } from "@/lib/time";
import { useSyncEngine } from "@/sync/hooks";
import { buildUpdate } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";

interface OccurrenceSkipping {
  skipOccurrence: (sessionId: string, date: LocalDate) => void;
  restoreOccurrence: (sessionId: string, date: LocalDate) => void;
}

/** The functions read the session when they are called, so an Undo keeps dates skipped since. */
export function useOccurrenceSkipping(): OccurrenceSkipping {
  const engine = useSyncEngine();
  const { mutate } = useMutations();

  function setIsSkipped(sessionId: string, date: LocalDate, isSkipped: boolean): void {
    const session = engine.getState().planner.sessions.find(({ id }) => id === sessionId);
    if (session) {
      const otherDates = session.skippedDates.filter((skippedDate) => skippedDate !== date);
      const skippedDates = isSkipped ? [...otherDates, date] : otherDates;
      mutate(buildUpdate("sessions", session, { skippedDates }));
    }
  }

  return {
    skipOccurrence: (sessionId, date) => setIsSkipped(sessionId, date, true),
    restoreOccurrence: (sessionId, date) => setIsSkipped(sessionId, date, false),
  };
}

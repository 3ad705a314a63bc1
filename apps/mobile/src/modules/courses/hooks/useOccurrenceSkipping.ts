import type { LocalDate } from "@/lib/time";
import { buildSkippedDateChange } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";

interface OccurrenceSkipping {
  skipOccurrence: (sessionId: string, date: LocalDate) => void;
  restoreOccurrence: (sessionId: string, date: LocalDate) => void;
}

export function useOccurrenceSkipping(): OccurrenceSkipping {
  const { mutate } = useMutations();
  return {
    skipOccurrence: (sessionId, date) => mutate(buildSkippedDateChange(sessionId, date, true)),
    restoreOccurrence: (sessionId, date) => mutate(buildSkippedDateChange(sessionId, date, false)),
  };
}

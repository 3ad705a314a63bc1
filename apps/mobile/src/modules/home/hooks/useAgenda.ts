import { useMemo } from "react";

import { useNowMs, useTimeSettings } from "@/lib/ClockProvider";
import { useRows } from "@/sync/hooks";

import { type Agenda, buildAgenda } from "../model/agenda";

export function useAgenda(): Agenda {
  const courses = useRows("courses");
  const assignments = useRows("assignments");
  const nowMs = useNowMs();
  const { timeZone } = useTimeSettings();
  return useMemo(
    () => buildAgenda(courses, assignments, nowMs, timeZone),
    [courses, assignments, nowMs, timeZone],
  );
}

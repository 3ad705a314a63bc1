import type { ClockTime } from "@/lib/time";

export function formatGreeting(displayName: string, time: ClockTime): string {
  const [firstName] = displayName.split(" ");
  return `Good ${getDayPeriod(time)}, ${firstName}`;
}

function getDayPeriod(time: ClockTime): string {
  if (time < "04:00" || time >= "18:00") {
    return "evening";
  }
  return time < "12:00" ? "morning" : "afternoon";
}

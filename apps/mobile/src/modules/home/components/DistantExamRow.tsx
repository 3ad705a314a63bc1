import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Assignment } from "@/api/generated";
import { ListRow } from "@/components/ListRow";
import { useTimeSettings } from "@/lib/ClockProvider";
import { formatCount, joinDetails } from "@/lib/text";
import { countDaysBetween, formatDate, toLocalDate } from "@/lib/time";
import { getDueMs } from "@/modules/assignments/model/deadlines";
import { getCourseLabel } from "@/modules/courses/model/labels";
import { useRow } from "@/sync/hooks";
import { useTheme } from "@/theme";

export function DistantExamRow({ exam }: { exam: Assignment }): ReactElement {
  const { getCourseTone } = useTheme();
  const settings = useTimeSettings();
  const course = useRow("courses", exam.courseId);
  const date = toLocalDate(getDueMs(exam), settings.timeZone);

  return (
    <ListRow
      icon="hourglass"
      iconTone={getCourseTone(course?.color)}
      title={`${exam.title} in ${formatCount(countDaysBetween(settings.today, date), "day")}`}
      subtitle={joinDetails(course && getCourseLabel(course), formatDate(date, settings))}
      onPress={() => router.navigate(`/assignment/${exam.id}`)}
    />
  );
}

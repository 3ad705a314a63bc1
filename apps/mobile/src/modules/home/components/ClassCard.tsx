import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useTimeSettings } from "@/lib/ClockProvider";
import { joinDetails } from "@/lib/text";
import { formatTimeRange } from "@/lib/time";
import { formatSessionTitle } from "@/modules/calendar/model/labels";
import type { SessionOccurrence } from "@/modules/courses/model/sessionOccurrences";
import { useRow } from "@/sync/hooks";
import { makeStyles, space, useTheme } from "@/theme";

interface ClassCardProps {
  occurrence: SessionOccurrence;
  status: string;
  isHighlighted?: boolean;
  onPress: (occurrence: SessionOccurrence) => void;
}

export function ClassCard({
  occurrence,
  status,
  isHighlighted = false,
  onPress,
}: ClassCardProps): ReactElement {
  const styles = useStyles();
  const { colors, getCourseTone } = useTheme();
  const settings = useTimeSettings();
  const { session } = occurrence;
  const course = useRow("courses", session.courseId);
  const statusColor = isHighlighted ? colors.onPrimary : getCourseTone(course?.color).foreground;

  return (
    <Card
      onPress={() => onPress(occurrence)}
      style={[styles.card, isHighlighted && styles.highlighted]}
    >
      <Text variant="label" style={[styles.status, { color: statusColor }]}>
        {status}
      </Text>
      <Text variant="heading" color={isHighlighted ? "onPrimary" : "text"} numberOfLines={1}>
        {formatSessionTitle(session, course)}
      </Text>
      <Text
        variant="caption"
        color={isHighlighted ? "onPrimary" : "textSecondary"}
        numberOfLines={1}
      >
        {joinDetails(
          formatTimeRange(session.startTime, session.endTime, settings),
          session.location,
        )}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { minWidth: 200, maxWidth: 288, gap: 2, paddingVertical: space.md, paddingHorizontal: 14 },
  highlighted: { borderColor: colors.primary, backgroundColor: colors.primary },
  status: { textTransform: "uppercase", letterSpacing: 0.5 },
}));

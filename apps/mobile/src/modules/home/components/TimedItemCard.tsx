import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useTimeSettings } from "@/lib/ClockProvider";
import { joinDetails } from "@/lib/text";
import type { TimedItem } from "@/modules/calendar/model/calendarDays";
import { formatItemTimes, formatItemTitle, getItemDetail } from "@/modules/calendar/model/labels";
import { useRow } from "@/sync/hooks";
import { makeStyles, space, useTheme } from "@/theme";

interface TimedItemCardProps {
  item: TimedItem;
  status: string;
  isHighlighted: boolean;
  onPress: () => void;
}

export function TimedItemCard({
  item,
  status,
  isHighlighted,
  onPress,
}: TimedItemCardProps): ReactElement {
  const styles = useStyles();
  const { colors, getCourseTone } = useTheme();
  const settings = useTimeSettings();
  const course = useRow("courses", item.courseId);
  const statusColor = isHighlighted ? colors.onPrimary : getCourseTone(course?.color).foreground;

  return (
    <Card onPress={onPress} style={[styles.card, isHighlighted && styles.highlighted]}>
      <Text variant="label" style={[styles.status, { color: statusColor }]}>
        {status}
      </Text>
      <Text variant="heading" color={isHighlighted ? "onPrimary" : "text"} numberOfLines={1}>
        {formatItemTitle(item, course)}
      </Text>
      <Text
        variant="caption"
        color={isHighlighted ? "onPrimary" : "textSecondary"}
        numberOfLines={1}
      >
        {joinDetails(formatItemTimes(item, settings), getItemDetail(item))}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { minWidth: 200, maxWidth: 288, gap: 2, paddingVertical: space.md, paddingHorizontal: 14 },
  highlighted: { borderColor: colors.primary, backgroundColor: colors.primary },
  status: { textTransform: "uppercase", letterSpacing: 0.5 },
}));

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ClassSession, Course } from "@/api/generated";
import { Icon, type IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useTimeSettings } from "@/lib/ClockProvider";
import { space, useTheme } from "@/theme";

import {
  formatDateRange,
  formatInterval,
  formatSessionTimes,
  SESSION_KIND_ICONS,
  SESSION_KIND_LABELS,
} from "../../model/labels";
import { itemRowStyles } from "./itemRowStyles";

interface SessionRowProps {
  session: ClassSession;
  course: Course;
  onPress: () => void;
}

export function SessionRow({ session, course, onPress }: SessionRowProps): ReactElement {
  const settings = useTimeSettings();
  const tone = useTheme().getCourseTone(course.color);

  return (
    <Touchable onPress={onPress} style={itemRowStyles.row}>
      <IconTile icon={SESSION_KIND_ICONS[session.kind]} tone={tone} />
      <View style={itemRowStyles.body}>
        <Text variant="rowTitle">{SESSION_KIND_LABELS[session.kind]}</Text>
        <Text variant="captionStrong" style={{ color: tone.foreground }}>
          {formatSessionTimes(session, settings)}
        </Text>
        {session.location ? <DetailLine icon="location" text={session.location} /> : null}
        <DetailLine icon="calendar-clear" text={formatDateRange(session, settings)} />
        {session.intervalWeeks > 1 && (
          <DetailLine icon="repeat" text={formatInterval(session.intervalWeeks)} />
        )}
      </View>
      <View style={itemRowStyles.accessory}>
        <Icon name="chevron-forward" size={16} />
      </View>
    </Touchable>
  );
}

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={14} />
      <Text variant="caption" color="textSecondary" style={styles.detailText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: "row", alignItems: "center", gap: 6, marginTop: space.xs },
  detailText: { flex: 1 },
});

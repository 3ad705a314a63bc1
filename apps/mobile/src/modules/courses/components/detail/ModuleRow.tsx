import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { CourseModule } from "@/api/generated";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useTimeSettings } from "@/lib/ClockProvider";
import { formatCount, joinDetails } from "@/lib/text";
import { formatShortDate } from "@/lib/time";
import { useCourseRows } from "@/sync/hooks";
import { COMPACT_FONT_SCALE, space, type Tone } from "@/theme";

import { itemRowStyles } from "./itemRowStyles";

interface NumberedModuleProps {
  courseModule: CourseModule;
  index: number;
  tone: Tone;
}

export function ModuleRow({
  courseModule,
  index,
  tone,
  onPress,
}: NumberedModuleProps & { onPress: () => void }): ReactElement {
  const { id, courseId, title, topics, startDate } = courseModule;
  const settings = useTimeSettings();
  const assignments = useCourseRows("assignments", courseId).filter(
    ({ moduleId }) => moduleId === id,
  );
  const details = joinDetails(
    startDate && `From ${formatShortDate(startDate, settings)}`,
    assignments.length > 0 && formatCount(assignments.length, "assignment"),
  );

  return (
    <Touchable onPress={onPress} style={itemRowStyles.row}>
      <IconTile icon={<ModuleNumber index={index} tone={tone} />} tone={tone} />
      <View style={itemRowStyles.body}>
        <Text variant="rowTitle">{title}</Text>
        {details ? (
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        ) : null}
        {topics.map((topic, topicIndex) => (
          <View key={topicIndex} style={styles.topic}>
            <Text aria-hidden variant="captionStrong" style={{ color: tone.foreground }}>
              •
            </Text>
            <Text variant="caption" style={styles.topicText}>
              {topic}
            </Text>
          </View>
        ))}
      </View>
      <View style={itemRowStyles.accessory}>
        <Icon name="chevron-forward" size={16} />
      </View>
    </Touchable>
  );
}

interface MovableModuleRowProps extends NumberedModuleProps {
  isLast: boolean;
  onMove: (toIndex: number) => void;
}

export function MovableModuleRow({
  courseModule: { title },
  index,
  tone,
  isLast,
  onMove,
}: MovableModuleRowProps): ReactElement {
  return (
    <ListRow
      icon={<ModuleNumber index={index} tone={tone} />}
      iconTone={tone}
      title={title}
      trailing={
        <View style={styles.moveButtons}>
          <IconButton
            icon="arrow-up"
            label={`Move ${title} up`}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${title} down`}
            isDisabled={isLast}
            onPress={() => onMove(index + 1)}
          />
        </View>
      }
    />
  );
}

function ModuleNumber({ index, tone }: { index: number; tone: Tone }): ReactElement {
  return (
    <Text
      variant="button"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={{ color: tone.foreground }}
    >
      {index + 1}
    </Text>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: "row", gap: space.sm, marginTop: space.xs },
  topicText: { flex: 1 },
  moveButtons: { flexDirection: "row", gap: space.xs },
});

import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { joinDetails } from "@/lib/text";
import { getCourseLabel } from "@/modules/courses/model/labels";
import { radius, space, useTheme } from "@/theme";

import { useContextRows } from "../../hooks/useContextRows";
import { NO_CONTEXT, type StudyContext } from "../../model/chatSettings";
import { ContextSheet } from "./ContextSheet";

interface ContextChipProps {
  context: StudyContext;
  onChange: (context: StudyContext) => void;
}

/** Shows what the chat is about, and lets the student choose, open or remove it. */
export function ContextChip({ context, onChange }: ContextChipProps): ReactElement {
  const { tones, getCourseTone } = useTheme();
  const { course, assignment } = useContextRows(context);
  const [isChoosing, setIsChoosing] = useState(false);

  if (!course) {
    return (
      <View style={styles.container}>
        <Chip
          label="Add a course or assignment"
          icon="add"
          tone={tones.neutral}
          onPress={() => setIsChoosing(true)}
        />
        {isChoosing && <ContextSheet onChoose={onChange} onClose={() => setIsChoosing(false)} />}
      </View>
    );
  }

  const tone = getCourseTone(course.color);
  const label = joinDetails(getCourseLabel(course), assignment?.title);
  const href = assignment ? `/assignment/${assignment.id}` : `/course/${course.id}`;
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: tone.fill }]}>
        <View style={styles.label}>
          <Chip
            label={label}
            icon={assignment ? "document-text" : "library"}
            tone={tone}
            onPress={() => router.navigate(href)}
          />
        </View>
        <Touchable
          aria-label={assignment ? "Remove assignment from chat" : "Remove course from chat"}
          hitSlop={space.xs}
          style={styles.removeButton}
          onPress={() => onChange(NO_CONTEXT)}
        >
          <Icon name="close" size={16} color={tone.foreground} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", paddingHorizontal: space.lg, paddingBottom: space.sm },
  pill: { maxWidth: "100%", flexDirection: "row", borderRadius: radius.pill },
  label: { flexShrink: 1, marginRight: -space.md },
  removeButton: { width: 36, alignItems: "center", justifyContent: "center" },
});

import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import type { Course } from "@/api/generated";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { COMPACT_FONT_SCALE, makeStyles, radius, size, useTheme } from "@/theme";

import { getCourseInitials } from "../model/labels";

interface CourseAvatarProps {
  course: Course;
  /** Shows the spinner badge. */
  isImporting?: boolean;
}

export function CourseAvatar({ course, isImporting = false }: CourseAvatarProps): ReactElement {
  const styles = useStyles();
  const { foreground, fill } = useTheme().getCourseTone(course.color);
  const initials = getCourseInitials(course.name);

  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: fill }]}>
      {initials ? (
        <Text
          variant="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={{ color: foreground }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="book" color={foreground} />
      )}
      {isImporting && (
        <View style={styles.badge}>
          <ActivityIndicator color={foreground} style={styles.spinner} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  avatar: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  badge: {
    position: "absolute",
    right: -7,
    bottom: -7,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  spinner: { transform: [{ scale: 0.8 }] },
}));

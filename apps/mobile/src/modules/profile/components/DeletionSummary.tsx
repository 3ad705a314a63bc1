import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Text } from "@/components/Text";
import { formatCount } from "@/lib/text";
import { useRows, useUser } from "@/sync/hooks";
import { space, useTheme } from "@/theme";

export function DeletionSummary(): ReactElement {
  const { danger } = useTheme().tones;
  const { displayName, email, sunsetBalance } = useUser();
  const courseCount = formatCount(useRows("courses").length, "course");
  const assignmentCount = formatCount(useRows("assignments").length, "assignment");

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="subtitle">
          This can't be undone
        </Text>
        <Text color="textSecondary">
          You'll be signed out everywhere at once, and all of this will be erased.
        </Text>
      </View>
      <RowGroup>
        <ListRow
          icon="person"
          iconTone={danger}
          title="Your profile"
          subtitle={email ?? displayName}
        />
        <ListRow
          icon="library"
          iconTone={danger}
          title="Your planner"
          subtitle={`${courseCount}, ${assignmentCount} and your calendar`}
        />
        <ListRow
          icon="sparkles"
          iconTone={danger}
          title="Your chats and uploads"
          subtitle="Tutor conversations, photos and syllabi"
        />
        <ListRow
          icon="flame"
          iconTone={danger}
          title="Your rewards"
          subtitle={`${formatCount(sunsetBalance, "sunset")} and your streak`}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs, paddingHorizontal: space.xs },
});

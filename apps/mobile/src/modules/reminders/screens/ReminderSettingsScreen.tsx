import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { RowGroup } from "@/components/RowGroup";
import { Text } from "@/components/Text";
import { formatHourCount } from "@/lib/time";
import { space } from "@/theme";

import { LeadTimeRow } from "../components/LeadTimeRow";
import { ReminderPermissionBanner } from "../components/ReminderPermissionBanner";
import { FALLBACK_LEAD_HOURS } from "../model/reminderTime";

export function ReminderSettingsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Remind me" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ReminderPermissionBanner />
        <RowGroup>
          <LeadTimeRow kind="homework" title="Homework" icon="document-text" />
          <LeadTimeRow kind="quiz" title="Quizzes" icon="help-circle" />
          <LeadTimeRow kind="exam" title="Exams" icon="school" />
          <LeadTimeRow kind="other" title="Projects and other" icon="shapes" />
        </RowGroup>
        <Text variant="caption" color="textSecondary" style={styles.note}>
          If you add or move a task after its reminder time, you'll be reminded{" "}
          {formatHourCount(FALLBACK_LEAD_HOURS)} before it's due.
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingTop: space.sm },
  note: { paddingHorizontal: space.xs },
});

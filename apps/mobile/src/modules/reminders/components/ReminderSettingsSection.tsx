import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import type { PushPermission } from "@/services/PushScheduler";
import { useUser } from "@/sync/hooks";

import { usePushPermission } from "../hooks/usePushPermission";
import { formatLeadTimeRange } from "../model/leadTimes";

const PERMISSION_LABELS: Record<PushPermission, string> = {
  granted: "On",
  denied: "Off in Settings",
  undetermined: "Turn on",
};

export function ReminderSettingsSection(): ReactElement {
  const { reminderLeadHours } = useUser();
  const { permission, changePermission } = usePushPermission();

  return (
    <>
      <SectionHeader title="Reminders" />
      <RowGroup>
        <ListRow
          icon={permission === "denied" ? "notifications-off" : "notifications"}
          title="Notifications"
          value={permission && PERMISSION_LABELS[permission]}
          onPress={() => void changePermission()}
        />
        <ListRow
          icon="alarm"
          title="Remind me"
          value={formatLeadTimeRange(reminderLeadHours)}
          onPress={() => router.navigate("/settings/reminders")}
        />
      </RowGroup>
    </>
  );
}

import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Banner } from "@/components/Banner";
import { useSyncState } from "@/sync/hooks";

import { usePushPermission } from "../hooks/usePushPermission";

interface ReminderPermissionBannerProps {
  style?: StyleProp<ViewStyle>;
}

export function ReminderPermissionBanner({
  style,
}: ReminderPermissionBannerProps): ReactElement | null {
  const { permission, changePermission } = usePushPermission();
  const hasAssignments = useSyncState(({ planner }) => planner.assignments.length > 0);

  if (permission === "denied") {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title="Reminders are off"
        message="Allow notifications to hear about deadlines."
        actions={[{ label: "Open Settings", onPress: () => void changePermission() }]}
        style={style}
      />
    );
  }
  if (permission === "undetermined" && hasAssignments) {
    return (
      <Banner
        tone="primary"
        icon="notifications"
        title="Get a reminder before each deadline"
        actions={[{ label: "Turn on reminders", onPress: () => void changePermission() }]}
        style={style}
      />
    );
  }
  return null;
}

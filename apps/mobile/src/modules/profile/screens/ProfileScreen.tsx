import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { TabHeader } from "@/components/layout/TabHeader";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { Text } from "@/components/Text";
import { formatCount } from "@/lib/text";
import { formatTimeZone } from "@/lib/time";
import { ReminderSettingsSection } from "@/modules/reminders/components/ReminderSettingsSection";
import { SunsetSymbol } from "@/modules/rewards/components/SunsetSymbol";
import { useSignOut } from "@/session/useSignOut";
import { useUser } from "@/sync/hooks";
import { space, useTheme } from "@/theme";

import { AppearanceRow } from "../components/AppearanceRow";
import { ProfileRow } from "../components/ProfileRow";

export function ProfileScreen(): ReactElement {
  const { tones } = useTheme();
  const { email, sunsetBalance, timeZone } = useUser();
  const signOut = useSignOut();

  return (
    <Screen>
      <TabHeader title="Profile" />
      <ScreenScrollView>
        <RowGroup>
          <ProfileRow />
          <ListRow
            icon={<SunsetSymbol size={24} />}
            iconTone={tones.sunset}
            title="Rewards"
            value={formatCount(sunsetBalance, "sunset")}
            onPress={() => router.navigate("/rewards")}
          />
        </RowGroup>

        <ReminderSettingsSection />

        <SectionHeader title="Preferences" />
        <RowGroup>
          <ListRow
            icon="globe"
            title="Time zone"
            value={formatTimeZone(timeZone)}
            onPress={() => router.navigate("/settings/time-zone")}
          />
          <AppearanceRow />
        </RowGroup>

        <SectionHeader title="Account" />
        <RowGroup>
          <ListRow
            icon="shield-checkmark"
            title="Your data"
            onPress={() => router.navigate("/settings/privacy")}
          />
          <ListRow icon="log-out" title="Sign out" trailing={null} onPress={signOut} />
          <ListRow
            icon="trash"
            title="Delete my account and data"
            isDestructive
            trailing={null}
            onPress={() => router.navigate("/settings/delete-account")}
          />
        </RowGroup>
        {email ? (
          <Text variant="caption" color="textSecondary" align="center" style={styles.email}>
            Signed in as {email}
          </Text>
        ) : null}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  email: { marginTop: space.lg },
});

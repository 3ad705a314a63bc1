import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { ReminderEffects } from "@/modules/reminders/components/ReminderEffects";
import { BonusCelebration } from "@/modules/rewards/components/BonusCelebration";
import { RisingAmountProvider } from "@/modules/rewards/components/RisingAmountProvider";
import { useCurrentSession } from "@/session/hooks";
import { SessionProvider } from "@/session/SessionProvider";

export function SignedInLayout(): ReactElement | null {
  const session = useCurrentSession();
  if (!session) {
    return null;
  }

  // Sheets render at BottomSheetModalProvider, so each context that they read is provided above it.
  return (
    <SessionProvider session={session}>
      <RisingAmountProvider>
        <BottomSheetModalProvider>
          <Stack screenOptions={{ headerShown: false }} />
        </BottomSheetModalProvider>
      </RisingAmountProvider>
      <BonusCelebration />
      <ReminderEffects />
    </SessionProvider>
  );
}

import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { ScreenNoticeContext } from "@/components/layout/Screen";
import { SheetUnderlay } from "@/components/overlays/sheetStack";
import { DoubleTapGuardProvider } from "@/lib/DoubleTapGuardProvider";
import { ReminderEffects } from "@/modules/reminders/components/ReminderEffects";
import { BonusCelebration } from "@/modules/rewards/components/BonusCelebration";
import { RisingAmountProvider } from "@/modules/rewards/components/RisingAmountProvider";
import { DroppedChangeToasts } from "@/modules/syncStatus/components/DroppedChangeToasts";
import { SyncNotice } from "@/modules/syncStatus/components/SyncNotice";
import { TutorProvider } from "@/modules/tutor/components/TutorProvider";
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
        <TutorProvider session={session}>
          <DoubleTapGuardProvider>
            <BottomSheetModalProvider>
              <ScreenNoticeContext value={<SyncNotice />}>
                <SheetUnderlay>
                  <Stack screenOptions={{ headerShown: false }} />
                </SheetUnderlay>
              </ScreenNoticeContext>
            </BottomSheetModalProvider>
          </DoubleTapGuardProvider>
        </TutorProvider>
      </RisingAmountProvider>
      <BonusCelebration />
      <DroppedChangeToasts />
      <ReminderEffects />
    </SessionProvider>
  );
}

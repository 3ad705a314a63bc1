import { router } from "expo-router";
import type { ReactElement } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { EmptyState } from "@/components/states/EmptyState";

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="compass"
          title="Nothing here"
          message="That link doesn't lead anywhere in Sundue."
          action={{ label: "Go to Home", onPress: () => router.replace("/") }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

import type { ReactElement } from "react";

import { goBack } from "@/lib/goBack";

import { Screen } from "../layout/Screen";
import { ScreenHeader } from "../layout/ScreenHeader";
import { ScreenScrollView } from "../layout/ScreenScrollView";
import { EmptyState } from "./EmptyState";

/** Replaces the screen of an item that was deleted. `itemName` is a noun such as "course". */
export function MissingItemScreen({ itemName }: { itemName: string }): ReactElement {
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <EmptyState
          icon="trash-bin"
          title={`This ${itemName} is gone`}
          message="It was deleted, here or on another device."
          action={{ label: "Go back", onPress: goBack }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

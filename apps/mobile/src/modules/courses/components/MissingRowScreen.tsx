import type { ReactElement } from "react";

import { MissingItemScreen } from "@/components/states/MissingItemScreen";
import { useLoadState } from "@/sync/hooks";

import { FirstLoadScreen } from "./FirstLoadScreen";

/** Replaces the screen of a row that is not in the store: not pulled yet, or deleted. */
export function MissingRowScreen({ itemName }: { itemName: string }): ReactElement {
  const isLoaded = useLoadState() === "loaded";
  return isLoaded ? <MissingItemScreen itemName={itemName} /> : <FirstLoadScreen />;
}

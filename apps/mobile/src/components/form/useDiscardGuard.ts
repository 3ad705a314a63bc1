import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { confirmDiscard } from "./confirmDiscard";

/** Asks before the screen closes while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}

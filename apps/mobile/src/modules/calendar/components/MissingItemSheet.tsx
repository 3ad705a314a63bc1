import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/overlays/Sheet";
import { Text } from "@/components/Text";
import { space } from "@/theme";

interface MissingItemSheetProps {
  /** A noun such as "event". */
  itemName: string;
  onClose: () => void;
}

/** Replaces the sheet of an item that another device deleted. */
export function MissingItemSheet({ itemName, onClose }: MissingItemSheetProps): ReactElement {
  return (
    <Sheet title={`This ${itemName} is gone`} onClose={onClose}>
      <Text color="textSecondary" style={{ paddingHorizontal: space.xs }}>
        It was deleted on another device.
      </Text>
      <Button variant="tonal" label="OK" onPress={onClose} />
    </Sheet>
  );
}

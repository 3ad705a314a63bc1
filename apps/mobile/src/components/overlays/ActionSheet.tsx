import type { ReactElement } from "react";

import type { IconName } from "../Icon";
import { ListRow } from "../ListRow";
import { RowGroup } from "../RowGroup";
import { Sheet } from "./Sheet";

export interface SheetAction {
  title: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu in a sheet. Choosing an action closes it. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => runAction(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

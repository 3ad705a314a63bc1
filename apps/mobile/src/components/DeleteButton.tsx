import type { ReactElement } from "react";

import { confirmAction } from "./overlays/confirmation";
import { TextButton } from "./TextButton";

interface DeleteButtonProps {
  /** A noun such as "module". */
  itemName: string;
  /** The confirmation's text: what the deletion removes or keeps. */
  message: string;
  onDelete: () => void;
}

/** Calls `onDelete` after the student confirms. */
export function DeleteButton({ itemName, message, onDelete }: DeleteButtonProps): ReactElement {
  async function confirmDeletion(): Promise<void> {
    const title = `Delete this ${itemName}?`;
    if (await confirmAction({ title, message, confirmLabel: "Delete", isDestructive: true })) {
      onDelete();
    }
  }

  return (
    <TextButton
      label={`Delete ${itemName}`}
      icon="trash"
      color="danger"
      onPress={confirmDeletion}
    />
  );
}

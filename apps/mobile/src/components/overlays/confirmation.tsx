import type { ReactElement } from "react";
import { create } from "zustand";

import { Text } from "../Text";
import { Dialog, type DialogProps } from "./Dialog";

interface Confirmation extends Pick<
  DialogProps,
  "title" | "confirmLabel" | "cancelLabel" | "isDestructive"
> {
  message: string;
}

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

/** Shows the app's confirmation dialog, and resolves to whether the student confirmed. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  settleConfirmation(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ pending: { ...confirmation, resolve } });
  });
}

/** Renders the dialog of `confirmAction`. Mounted once, at the root. */
export function ConfirmationOutlet(): ReactElement | null {
  const pending = useConfirmationStore((state) => state.pending);
  if (!pending) {
    return null;
  }

  return (
    <Dialog
      {...pending}
      onConfirm={() => settleConfirmation(true)}
      onCancel={() => settleConfirmation(false)}
    >
      <Text color="textSecondary">{pending.message}</Text>
    </Dialog>
  );
}

function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}

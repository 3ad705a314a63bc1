import type { PropsWithChildren, ReactElement } from "react";

import { SheetLayout } from "./SheetLayout";
import { SheetModal } from "./SheetModal";

interface SheetProps extends PropsWithChildren {
  title: string;
  /** The parent unmounts the sheet. */
  onClose: () => void;
}

/** A bottom sheet that is open while it is mounted. For text inputs, use `FormSheet`. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  return (
    <SheetModal onClose={onClose}>
      <SheetLayout title={title}>{children}</SheetLayout>
    </SheetModal>
  );
}

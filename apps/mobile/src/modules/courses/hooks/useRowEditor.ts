import { useState } from "react";

export interface RowEditor<Row> {
  isOpen: boolean;
  /** The row as it was when the editor opened, or undefined for a new one. */
  row: Row | undefined;
  addRow: () => void;
  editRow: (row: Row) => void;
  closeEditor: () => void;
}

/** The state of a list's sheet that adds a row or edits one. */
export function useRowEditor<Row>(): RowEditor<Row> {
  const [target, setTarget] = useState<{ row?: Row } | null>(null);
  return {
    isOpen: target !== null,
    row: target?.row,
    addRow: () => setTarget({}),
    editRow: (row) => setTarget({ row }),
    closeEditor: () => setTarget(null),
  };
}

import { type ReactElement, useState } from "react";

import { Dialog } from "@/components/overlays/Dialog";
import type { DateTimePickerProps } from "@/services/DateTimePicker";
import { radius, size, space, typography, useTheme } from "@/theme";

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [draft, setDraft] = useState(value);

  return (
    <Dialog
      title={title}
      confirmLabel="Done"
      onConfirm={() => onConfirm(draft || value)}
      onCancel={onCancel}
    >
      <input
        aria-label={title}
        type={mode}
        value={draft}
        onChange={(event) => setDraft(event.target.value)}
        style={{
          height: size.control,
          paddingInline: space.lg,
          border: `1px solid ${colors.outline}`,
          borderRadius: radius.control,
          background: colors.surface,
          color: colors.text,
          colorScheme: scheme,
          font: `16px ${typography.body.fontFamily}`,
        }}
      />
    </Dialog>
  );
}

import type { ReactElement } from "react";

import { Card } from "./Card";
import { Text } from "./Text";

interface NotesCardProps {
  notes: string | null;
  /** Shown while there are no notes. */
  prompt: string;
  onEdit: () => void;
}

export function NotesCard({ notes, prompt, onEdit }: NotesCardProps): ReactElement {
  return (
    <Card onPress={onEdit}>
      <Text color={notes ? "text" : "textSecondary"}>{notes || prompt}</Text>
    </Card>
  );
}

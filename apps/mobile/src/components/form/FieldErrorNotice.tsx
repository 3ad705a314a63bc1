import type { ReactElement } from "react";

import { Text } from "../Text";

/** Shown beside a pinned submit button, because the invalid fields may be scrolled out of view. */
export function FieldErrorNotice(): ReactElement {
  return (
    <Text variant="caption" color="danger" align="center">
      Check the fields marked above.
    </Text>
  );
}

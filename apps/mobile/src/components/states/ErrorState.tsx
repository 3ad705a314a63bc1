import type { ReactElement } from "react";

import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  title: string;
  /** The cause, in the student's words. */
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle"
      title={title}
      message={message}
      action={{ label: "Retry", icon: "refresh", onPress: onRetry }}
    />
  );
}

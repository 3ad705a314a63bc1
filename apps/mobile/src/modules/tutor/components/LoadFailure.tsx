import type { ReactElement } from "react";

import { getErrorMessage } from "@/api/errorMessages";
import { EmptyState } from "@/components/states/EmptyState";
import { ErrorState } from "@/components/states/ErrorState";
import { useIsOnline } from "@/sync/hooks";

interface LoadFailureProps {
  title: string;
  error: Error | null;
  onRetry: () => void;
}

/** Explains why nothing has loaded. Offline it offers no Retry, since reconnecting refetches. */
export function LoadFailure({ title, error, onRetry }: LoadFailureProps): ReactElement {
  return useIsOnline() ? (
    <ErrorState title={title} message={getErrorMessage(error)} onRetry={onRetry} />
  ) : (
    <EmptyState
      icon="cloud-offline"
      title="Needs a connection"
      message="The tutor will be back as soon as you're online."
    />
  );
}

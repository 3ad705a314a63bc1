import { QueryClient } from "@tanstack/react-query";

import { toApiError } from "./ApiError";
import { isTransientError } from "./isTransientError";

const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  // The default network mode pauses a request while offline, which would leave a spinner running.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", refetchOnReconnect: true, retry: shouldRetry },
      mutations: { networkMode: "always" },
    },
  });
}

function shouldRetry(retryCount: number, error: Error): boolean {
  return retryCount < MAX_RETRY_COUNT && isTransientError(toApiError(error));
}

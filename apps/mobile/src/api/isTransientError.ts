import { HttpStatusCode } from "axios";

import type { ApiError } from "./ApiError";

const TRANSIENT_STATUSES = new Set<number | undefined>([
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
  HttpStatusCode.BadGateway,
  HttpStatusCode.ServiceUnavailable,
  HttpStatusCode.GatewayTimeout,
]);

/** Returns whether the same request can be expected to succeed later. */
export function isTransientError({ code, status }: ApiError): boolean {
  return code === "network_error" || code === "timeout" || TRANSIENT_STATUSES.has(status);
}

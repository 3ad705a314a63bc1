import { AxiosError, isAxiosError } from "axios";

import type { ErrorCode, FieldError } from "./generated";
import { zErrorResponse } from "./generated/zod.gen";

/** The server's codes, and those of failures that have no `ErrorResponse`. */
export type ApiErrorCode = ErrorCode | "network_error" | "timeout" | "cancelled" | "unexpected";

interface ApiErrorDetails {
  status?: number;
  fieldErrors?: FieldError[];
  body?: unknown;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status. Undefined when no error response arrived. */
  readonly status: number | undefined;
  readonly fieldErrors: FieldError[];
  readonly body: unknown;
  /** The `Retry-After` header. Undefined unless it is a positive number. */
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = details.status;
    this.fieldErrors = details.fieldErrors ?? [];
    this.body = details.body;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!isAxiosError(error)) {
    return new ApiError("unexpected", String(error));
  }
  if (!error.response) {
    return new ApiError(getTransportErrorCode(error), error.message);
  }

  const { status, headers, data: body } = error.response;
  // A proxy in front of the API answers with a body of its own.
  const { data: response } = zErrorResponse.safeParse(body);
  return new ApiError(response?.code ?? "unexpected", response?.message ?? error.message, {
    status,
    body,
    fieldErrors: response?.fieldErrors,
    retryAfterSeconds: Number(headers["retry-after"]) || undefined,
  });
}

function getTransportErrorCode({ code }: AxiosError): ApiErrorCode {
  switch (code) {
    case AxiosError.ERR_CANCELED:
      return "cancelled";
    case AxiosError.ECONNABORTED:
    case AxiosError.ETIMEDOUT:
      return "timeout";
    default:
      return "network_error";
  }
}

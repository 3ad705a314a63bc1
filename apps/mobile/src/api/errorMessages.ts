import type { SubmitFailure } from "@/components/form/useForm";
import { formatCount } from "@/lib/text";
import { formatHourCount } from "@/lib/time";

import { type ApiError, type ApiErrorCode, toApiError } from "./ApiError";

const FALLBACK_MESSAGE = "Something went wrong on our side. Please try again.";
const INVALID_FIELD_MESSAGE = "This wasn't accepted. Check it and try again.";

const ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  network_error: "Can't reach Sundue. Check your connection and try again.",
  timeout: "That took too long. Check your connection and try again.",
  service_unavailable: "Sundue is unavailable right now. Try again in a moment.",
  validation_failed: "Some details weren't accepted. Check them and try again.",
  payload_too_large: "That's too large to send.",
  not_found: "This no longer exists.",
  row_deleted: "This was deleted on another device.",
  unsupported_file_type:
    "This file is damaged, or isn't really a PDF or a photo. Try another copy.",
  too_many_imports: "You have 20 imports waiting in Courses. Save or discard one first.",
  course_name_taken: "You already have a course with this name.",
  unauthorized: "You've been signed out. Sign in again to continue.",
  account_deleted: "This account has been deleted.",
  invalid_credentials: "That email and password don't match.",
  invalid_email_code: "That code isn't right. Check your latest email from Sundue.",
  email_code_expired: "That code no longer works. Send a new one.",
  email_taken: "This address already has an account.",
  account_not_found: "There's no account with this address.",
  provider_sign_in_failed: "That sign-in didn't go through. Please try again.",
  tutor_limit_reached: "You can send this once your daily limit resets.",
  rate_limited: "Too many tries for now. Wait a while and try again.",
};

export function getCodeMessage(code: ApiErrorCode): string {
  return ERROR_MESSAGES[code] ?? FALLBACK_MESSAGE;
}

/** Returns the cause of a failed request in the student's words. */
export function getErrorMessage(error: unknown): string {
  const { code, retryAfterSeconds } = toApiError(error);
  return code === "rate_limited" && retryAfterSeconds
    ? `Too many tries for now. Try again in ${formatRetryDelay(retryAfterSeconds)}.`
    : getCodeMessage(code);
}

/** "12 minutes" or "3 hours", rounded up. */
function formatRetryDelay(delaySeconds: number): string {
  const minuteCount = Math.ceil(delaySeconds / 60);
  return minuteCount < 60
    ? formatCount(minuteCount, "minute")
    : formatHourCount(Math.ceil(minuteCount / 60));
}

export function toSubmitFailure(error: unknown): SubmitFailure {
  return buildSubmitFailure(toApiError(error), getErrorMessage(error));
}

export function buildSubmitFailure(
  { code, fieldErrors }: Pick<ApiError, "code" | "fieldErrors">,
  message = getCodeMessage(code),
): SubmitFailure {
  const assignToFields = (text: string): Record<string, string> =>
    Object.fromEntries(fieldErrors.map(({ field }) => [field, text]));

  if (code === "validation_failed") {
    // A form may have no control under the field's name, so the summary is shown as well.
    return { message, fieldErrors: assignToFields(INVALID_FIELD_MESSAGE) };
  }
  return fieldErrors.length > 0 ? { fieldErrors: assignToFields(message) } : { message };
}

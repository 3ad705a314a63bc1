import { HttpStatusCode } from "axios";

import { type ApiError, toApiError } from "@/api/ApiError";
import type { ApiClient } from "@/api/createApiClient";
import { isTransientError } from "@/api/isTransientError";

import type { QueuedMutation } from "../model/queuedMutation";
import type { LocalStore } from "./LocalStore";
import { sendMutation } from "./sendMutation";

/** The number of server errors after which a mutation counts as rejected. */
export const MAX_SERVER_ERROR_COUNT = 5;

export interface DeliveryContext {
  client: ApiClient;
  store: LocalStore;
  /** Called when `entry` is discarded because its row or course was deleted elsewhere. */
  onDropped: (entry: QueuedMutation) => void;
}

/** Sends `entry` and records the outcome. Throws an `ApiError` if it has to be sent again. */
export async function deliverEntry(entry: QueuedMutation, context: DeliveryContext): Promise<void> {
  try {
    const revision = await sendMutation(context.client, entry);
    context.store.setDelivery(entry.id, { status: "acknowledged", revision });
  } catch (error) {
    recordFailure(entry, toApiError(error), context);
  }
}

function recordFailure(
  entry: QueuedMutation,
  error: ApiError,
  { store, onDropped }: DeliveryContext,
): void {
  if (isTransientError(error) || error.status === HttpStatusCode.Unauthorized) {
    throw error;
  }
  if (error.code === "row_deleted") {
    store.discardEntries([entry.id]);
    onDropped(entry);
    return;
  }

  const serverErrorCount = getServerErrorCount(entry) + 1;
  if (isServerError(error) && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
    store.setDelivery(entry.id, { status: "pending", serverErrorCount });
    throw error;
  }
  const { code, fieldErrors } = error;
  store.setDelivery(entry.id, { status: "rejected", rejection: { code, fieldErrors } });
}

/** A response that failed validation has no `status`, and is the server's fault as well. */
function isServerError({ status }: ApiError): boolean {
  return status === undefined || status >= HttpStatusCode.InternalServerError;
}

function getServerErrorCount({ delivery }: QueuedMutation): number {
  return delivery.status === "pending" ? delivery.serverErrorCount : 0;
}

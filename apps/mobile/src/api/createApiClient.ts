import { type AxiosAdapter, HttpStatusCode } from "axios";

import { type ApiErrorCode, toApiError } from "./ApiError";
import { type Client, createClient } from "./generated/client";

export const REQUEST_TIMEOUT_MS = 30_000;

/** The `client` option of the generated operations. */
export type ApiClient = Client;

interface ApiClientOptions {
  baseUrl: string;
  adapter: AxiosAdapter;
  /** A client keeps one token, so no request of one account can carry another account's. */
  token?: string;
  onUnauthorized?: (code: ApiErrorCode) => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, adapter, token, onUnauthorized } = options;
  const client = createClient({
    baseURL: baseUrl,
    adapter,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
  });

  client.instance.interceptors.response.use(undefined, (cause: unknown) => {
    const error = toApiError(cause);
    if (error.status === HttpStatusCode.Unauthorized) {
      onUnauthorized?.(error.code);
    }
    throw error;
  });
  return client;
}

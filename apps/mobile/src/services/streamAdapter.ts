import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from "axios";
import { fetch } from "expo/fetch";

import type { TextStream } from "./Network";

/**
 * An axios adapter on expo/fetch. axios's own fetch adapter throws with React Native's `Response`,
 * and its XHR adapter reports progress only three times a second.
 */
export const streamAdapter: AxiosAdapter = async (config) => {
  const response = await fetch(`${config.baseURL}${config.url}`, {
    method: config.method?.toUpperCase(),
    headers: config.headers.toJSON(true) as Record<string, string>,
    body: config.data,
    signal: config.signal as AbortSignal | undefined,
  }).catch((cause: unknown) => throwNetworkError(cause, config));

  const head = { status: response.status, statusText: response.statusText, headers: {}, config };
  if (response.ok && response.body) {
    return { ...head, data: decodeBody(response.body, config) };
  }
  const errorResponse = { ...head, data: await response.text() };
  throw new AxiosError(`status=${head.status}`, undefined, config, undefined, errorResponse);
};

function decodeBody(
  body: ReadableStream<Uint8Array>,
  config: InternalAxiosRequestConfig,
): TextStream {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  return {
    readChunk: async () => {
      const chunk = await reader.read().catch((cause: unknown) => throwNetworkError(cause, config));
      return chunk.done ? null : decoder.decode(chunk.value, { stream: true });
    },
  };
}

function throwNetworkError(cause: unknown, config: InternalAxiosRequestConfig): never {
  throw new AxiosError(String(cause), AxiosError.ERR_NETWORK, config);
}

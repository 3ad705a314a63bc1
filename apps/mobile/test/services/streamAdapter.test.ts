import { fetch } from "expo/fetch";

import { createApiClient } from "@/api/createApiClient";
import type { TextStream } from "@/services/Network";
import { streamAdapter } from "@/services/streamAdapter";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));

const fetchMock = fetch as jest.Mock;

function postMessage() {
  const options = { baseUrl: "https://api.sundue.test", adapter: streamAdapter, token: "token" };
  return createApiClient(options).instance.post<TextStream>("/messages", { text: "Hi" });
}

function respondWithChunks(...chunks: Uint8Array[]) {
  const iterator = chunks.values();
  const body = { getReader: () => ({ read: async () => iterator.next() }) };
  fetchMock.mockResolvedValueOnce({ ok: true, status: 200, body });
}

test("sends the JSON body with the bearer token", async () => {
  respondWithChunks();

  await postMessage();

  expect(fetchMock.mock.calls).toMatchObject([
    [
      "https://api.sundue.test/messages",
      {
        method: "POST",
        body: '{"text":"Hi"}',
        headers: { Authorization: "Bearer token", "Content-Type": "application/json" },
      },
    ],
  ]);
});

test("decodes a character that is split between chunks", async () => {
  const bytes = new TextEncoder().encode("x²");
  respondWithChunks(bytes.slice(0, 2), bytes.slice(2));

  const { readChunk } = (await postMessage()).data;

  expect([await readChunk(), await readChunk(), await readChunk()]).toEqual(["x", "²", null]);
});

test("rejects with the code of an error response", async () => {
  const body = JSON.stringify({ code: "tutor_limit_reached", message: "limit" });
  fetchMock.mockResolvedValueOnce({ ok: false, status: 429, text: async () => body });

  await expect(postMessage()).rejects.toMatchObject({ status: 429, code: "tutor_limit_reached" });
});

test("reports a failed connection as a network error", async () => {
  fetchMock.mockRejectedValueOnce(new Error("fetch failed"));

  await expect(postMessage()).rejects.toMatchObject({ code: "network_error" });
});

import type { AxiosAdapter } from "axios";
import { createParser } from "eventsource-parser";

import { ApiError } from "@/api/ApiError";
import { type ApiClient, REQUEST_TIMEOUT_MS } from "@/api/createApiClient";
import type { MessageCreate, ReplyEvent } from "@/api/generated";
import { zReplyEvent } from "@/api/generated/zod.gen";
import type { TextStream } from "@/services/Network";

interface ReplyRequest {
  client: ApiClient;
  adapter: AxiosAdapter;
  conversationId: string;
  body: MessageCreate;
  signal: AbortSignal;
  onEvent: (event: ReplyEvent) => void;
}

/**
 * Sends a message, and resolves after its `completed` or `failed` event. The generated
 * `sendMessage` is not used, because it bypasses axios and its interceptor.
 */
export async function streamReply(request: ReplyRequest): Promise<void> {
  const connection = new AbortController();
  request.signal.addEventListener("abort", () => connection.abort());

  // The server sends a comment every 15 s, so a longer silence means that the connection is lost.
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => connection.abort(), REQUEST_TIMEOUT_MS);
  }

  try {
    restartIdleTimer();
    const { data: stream } = await request.client.instance.post<TextStream>(
      `/conversations/${request.conversationId}/messages`,
      request.body,
      {
        adapter: request.adapter,
        signal: connection.signal,
        headers: { Accept: "text/event-stream" },
      },
    );
    await readEvents(stream, request.onEvent, restartIdleTimer);
  } catch (error) {
    const hasTimedOut = connection.signal.aborted && !request.signal.aborted;
    throw hasTimedOut ? new ApiError("timeout", `No data for ${REQUEST_TIMEOUT_MS} ms.`) : error;
  } finally {
    clearTimeout(idleTimer);
  }
}

async function readEvents(
  stream: TextStream,
  onEvent: (event: ReplyEvent) => void,
  onChunk: () => void,
): Promise<void> {
  let isFinished = false;
  const parser = createParser({
    onEvent: ({ data }) => {
      const event = zReplyEvent.parse(JSON.parse(data));
      isFinished = event.type === "completed" || event.type === "failed";
      onEvent(event);
    },
  });

  while (!isFinished) {
    const chunk = await stream.readChunk();
    if (chunk === null) {
      throw new ApiError("network_error", "The stream ended before its final event.");
    }
    onChunk();
    parser.feed(chunk);
  }
}

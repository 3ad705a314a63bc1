import type { ApiErrorCode } from "@/api/ApiError";
import type { Message } from "@/api/generated";

import type { Draft } from "./draft";

/** `pending`: the server is answering, but over a connection that this device does not hold. */
export type ExchangeStatus = "streaming" | "pending" | "answered" | "stopped" | "failed";

/** A student's message and its reply. */
export interface Exchange extends Draft {
  messageId: string;
  conversationId: string;
  position: number;
  /** Whether the server is known to have the message. */
  isStored: boolean;
  /** `photoUri` is null when the photo exists only on the server. */
  hasPhoto: boolean;
  status: ExchangeStatus;
  replyText: string;
  /** The cause of a failed request. Undefined when the model failed. */
  errorCode?: ApiErrorCode;
}

/** Pairs each question with its reply. A reply whose question is on an unloaded page is omitted. */
export function pairMessages(messages: readonly Message[]): Exchange[] {
  const messagesByPosition = new Map(messages.map((message) => [message.position, message]));
  return messages
    .filter((message) => message.role === "user")
    .map((message) => buildStoredExchange(message, messagesByPosition.get(message.position + 1)));
}

/**
 * Returns the exchanges to show, oldest first. This device's own state is newer than the last
 * fetch, except that an answer on the server is final.
 */
export function mergeExchanges(
  storedExchanges: readonly Exchange[],
  localExchanges: readonly Exchange[],
): Exchange[] {
  const exchanges = new Map(storedExchanges.map((stored) => [stored.messageId, stored]));
  for (const local of localExchanges) {
    if (local.status === "answered" || exchanges.get(local.messageId)?.status !== "answered") {
      exchanges.set(local.messageId, local);
    }
  }
  return [...exchanges.values()].sort((first, second) => first.position - second.position);
}

function buildStoredExchange(message: Message, reply: Message | undefined): Exchange {
  return {
    messageId: message.id,
    conversationId: message.conversationId,
    position: message.position,
    text: message.text,
    photoUri: null,
    hasPhoto: message.hasPhoto,
    isStored: true,
    status: getStoredStatus(message, reply),
    replyText: reply?.text ?? "",
  };
}

function getStoredStatus(message: Message, reply: Message | undefined): ExchangeStatus {
  if (reply) {
    return reply.isInterrupted ? "stopped" : "answered";
  }
  return message.status === "sending" ? "pending" : "failed";
}

import { randomUUID } from "node:crypto";

import { NOW } from "@test/support/builders";

import type * as api from "@/api/generated";

import { type FakeServer, HttpError } from "./FakeServer";

export const SEND_ROUTE = "POST /conversations/{id}/messages";
export const CHUNK_INTERVAL_MS = 1000;

export interface TutorScript {
  /** The most recently active first. */
  conversations: api.Conversation[];
  messages: api.Message[];
  messagePageSize: number;
  /** Every reply streams these, one each CHUNK_INTERVAL_MS. */
  replyChunks: string[];
  /** What follows the chunks of each reply. */
  ending: "completed" | "failed" | "disconnection" | "stall";
  /** While set, sending answers 429. */
  limitResetsAt: string | null;
}

export function buildConversation(overrides: Partial<api.Conversation> = {}): api.Conversation {
  return {
    id: randomUUID(),
    title: "Solving for x",
    courseId: null,
    assignmentId: null,
    stepMode: false,
    createdAt: NOW,
    lastMessageAt: NOW,
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<api.Message> = {}): api.Message {
  const { position = 0 } = overrides;
  return {
    id: randomUUID(),
    conversationId: randomUUID(),
    position,
    role: position % 2 === 0 ? "user" : "assistant",
    text: `Message ${position}`,
    hasPhoto: false,
    status: "sent",
    isInterrupted: false,
    createdAt: NOW,
    ...overrides,
  };
}

export function addTutorRoutes(server: FakeServer): TutorScript {
  const script: TutorScript = {
    conversations: [],
    messages: [],
    messagePageSize: 30,
    replyChunks: ["Subtract 3.", " What is left?"],
    ending: "completed",
    limitResetsAt: null,
  };
  addConversationRoutes(server, script);
  addMessageRoutes(server, script);
  return script;
}

function addConversationRoutes(server: FakeServer, script: TutorScript): void {
  server.addRoute<api.ListConversationsData, api.ConversationPage>("GET /conversations", () => ({
    conversations: script.conversations,
    nextCursor: null,
  }));
  server.addRoute<api.GetConversationData, api.Conversation>(
    "GET /conversations/{id}",
    ({ path }) => getConversation(script, path.id),
  );
  server.addRoute<api.CreateConversationData, api.Conversation>(
    "POST /conversations",
    ({ body }) => {
      const conversation = buildConversation({ ...body, stepMode: body.stepMode ?? false });
      script.conversations.unshift(conversation);
      return conversation;
    },
  );
  server.addRoute<api.UpdateConversationData, api.Conversation>(
    "PATCH /conversations/{id}",
    ({ path, body }) => Object.assign(getConversation(script, path.id), body),
  );
  server.addRoute<api.DeleteConversationData, void>("DELETE /conversations/{id}", ({ path }) => {
    const conversation = getConversation(script, path.id);
    script.conversations = script.conversations.filter((other) => other !== conversation);
  });
}

function addMessageRoutes(server: FakeServer, script: TutorScript): void {
  server.addRoute<api.ListMessagesData, api.MessagePage>(
    "GET /conversations/{id}/messages",
    ({ path, query }) => {
      const cursor = Number(query.get("cursor") ?? Infinity);
      const messages = listMessages(script, path.id).filter(({ position }) => position <= cursor);
      const nextCursor = messages[script.messagePageSize]?.position ?? null;
      return { messages: messages.slice(0, script.messagePageSize), nextCursor };
    },
  );

  server.addRoute<api.SendMessageData, AsyncIterator<api.ReplyEvent>>(
    SEND_ROUTE,
    ({ path, body }) => {
      if (script.limitResetsAt) {
        throw new HttpError(429, "tutor_limit_reached", { resetsAt: script.limitResetsAt });
      }
      const messages = listMessages(script, path.id);
      let message = messages.find(({ id }) => id === body.id);
      if (!message) {
        const { id, text, photo } = body;
        const position = 2 * messages.filter(({ role }) => role === "user").length;
        message = buildMessage({ id, text, position, conversationId: path.id, hasPhoto: !!photo });
        script.messages.push(message);
      }
      return streamReply(script, message);
    },
  );
}

async function* streamReply(
  script: TutorScript,
  message: api.Message,
): AsyncGenerator<api.ReplyEvent> {
  const { replyChunks, ending } = script;
  message.status = "sending";
  yield { type: "accepted", message };
  for (const text of replyChunks) {
    await new Promise((resolve) => setTimeout(resolve, CHUNK_INTERVAL_MS));
    yield { type: "delta", text };
  }

  if (ending === "completed") {
    const { conversationId, position } = message;
    const text = replyChunks.join("");
    const reply = buildMessage({ conversationId, position: position + 1, text });
    message.status = "sent";
    script.messages.push(reply);
    yield { type: "completed", reply };
  } else if (ending === "failed") {
    message.status = "failed";
    yield { type: "failed" };
  } else if (ending === "stall") {
    await new Promise(() => undefined);
  }
}

function getConversation(script: TutorScript, id: string | undefined): api.Conversation {
  const conversation = script.conversations.find((row) => row.id === id);
  if (!conversation) {
    throw new HttpError(404, "not_found");
  }
  return conversation;
}

function listMessages(script: TutorScript, conversationId: string | undefined): api.Message[] {
  const { id } = getConversation(script, conversationId);
  return script.messages
    .filter((message) => message.conversationId === id)
    .sort((first, second) => second.position - first.position);
}

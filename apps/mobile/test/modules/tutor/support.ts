import { createFakeApi, type FakeApi } from "@test/fakeApi/createFakeApi";
import {
  buildConversation,
  buildMessage,
  CHUNK_INTERVAL_MS,
  SEND_ROUTE,
  type TutorScript,
} from "@test/fakeApi/tutorRoutes";
import { buildAssignment, buildCourse } from "@test/support/builders";
import { renderApp } from "@test/support/renderApp";
import { advanceTime } from "@test/support/timers";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import type { Conversation, Message, MessageCreate } from "@/api/generated";

export const QUESTION = "Solve 2x + 3 = 11";
export const FIRST_CHUNK = "Subtract 3.";
export const REPLY = "Subtract 3. What is left?";

export const course = buildCourse({ name: "Calculus II", code: "MATH 152" });
export const assignment = buildAssignment({ courseId: course.id, title: "Problem set 4" });

interface ChatOptions extends Partial<Omit<TutorScript, "conversations" | "messages">> {
  conversation?: Partial<Conversation>;
  messages?: Partial<Message>[];
}

export function createTutorApi(script: Partial<TutorScript> = {}) {
  const api = createFakeApi({ rows: { courses: [course], assignments: [assignment] } });
  Object.assign(api.tutor, script);
  return api;
}

/** Opens a stored conversation. */
export async function renderChat({
  conversation: fields,
  messages = [],
  ...script
}: ChatOptions = {}) {
  const conversation = buildConversation(fields);
  const api = createTutorApi({
    ...script,
    conversations: [conversation],
    messages: messages.map((message, position) =>
      buildMessage({ conversationId: conversation.id, position, ...message }),
    ),
  });
  const url = `/conversation/${conversation.id}`;
  return { ...(await renderApp({ api, url })), conversation, url };
}

export function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(getButton(name));
  await advanceTime();
}

export function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText("Message"), text);
}

export async function sendMessage(text = QUESTION) {
  typeMessage(text);
  await pressButton("Send");
}

export function receiveFirstChunk() {
  return advanceTime(CHUNK_INTERVAL_MS);
}

export function receiveAllChunks() {
  return advanceTime(2 * CHUNK_INTERVAL_MS);
}

export function listSentBodies(api: FakeApi) {
  return api.listRequests(SEND_ROUTE).map((request) => request.body as MessageCreate);
}

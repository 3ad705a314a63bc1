import { ConnectionLostError, HttpError } from "@test/fakeApi/FakeServer";
import { SEND_ROUTE } from "@test/fakeApi/tutorRoutes";
import { renderApp } from "@test/support/renderApp";
import { advanceTime, runAndSettle } from "@test/support/timers";
import { screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo } from "react-native";

import { REQUEST_TIMEOUT_MS } from "@/api/createApiClient";
import { MINUTE_MS } from "@/lib/time";

import {
  createTutorApi,
  FIRST_CHUNK,
  getButton,
  listSentBodies,
  pressButton,
  QUESTION,
  receiveAllChunks,
  receiveFirstChunk,
  renderChat,
  REPLY,
  sendMessage,
  typeMessage,
} from "./support";

const LIMIT_NOTICE = "Daily tutor limit reached, resets at midnight";

describe("a reply", () => {
  test("appears in part before the rest arrives", async () => {
    await renderChat();
    await sendMessage();

    await receiveFirstChunk();

    expect(screen.getByText(FIRST_CHUNK)).toBeOnTheScreen();
  });

  test("is announced to screen readers once it is complete", async () => {
    await renderChat();
    await sendMessage();

    await receiveAllChunks();

    const announcements = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls;
    expect(announcements).toEqual([["The tutor has replied"]]);
  });

  test("keeps what has arrived after Stop", async () => {
    await renderChat();
    await sendMessage();
    await receiveFirstChunk();

    await pressButton("Stop");

    await receiveAllChunks();
    expect(screen.getByText(FIRST_CHUNK)).toBeOnTheScreen();
    expect(screen.getByText("Reply stopped")).toBeOnTheScreen();
  });

  test("keeps streaming while the student is on another screen", async () => {
    const { url } = await renderChat();
    await sendMessage();

    await pressButton("Back");

    await receiveAllChunks();
    await runAndSettle(() => router.navigate(url));
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });

  test("that another device is receiving is polled until it ends", async () => {
    const { api } = await renderChat({ messages: [{ status: "sending" }] });

    api.tutor.messages[0]!.status = "failed";

    await advanceTime(3000);
    expect(screen.getByText("The tutor couldn't answer")).toBeOnTheScreen();
  });
});

describe("a new chat", () => {
  test("creates a conversation named after its first message", async () => {
    const { api } = await renderApp({ url: "/conversation/new" });

    await sendMessage();

    expect(api.tutor.conversations).toMatchObject([{ title: QUESTION }]);
    expect(screen.getByRole("heading", { name: QUESTION })).toBeOnTheScreen();
  });

  test("sends a suggestion when it is pressed", async () => {
    const { api } = await renderApp({ url: "/conversation/new" });

    await pressButton("Help me plan for an exam");

    expect(listSentBodies(api)).toMatchObject([{ text: "Help me plan for an exam" }]);
  });

  test("keeps the draft when the conversation cannot be created", async () => {
    const api = createTutorApi();
    api.failNextRequest("POST /conversations", new HttpError(503, "service_unavailable"));
    await renderApp({ api, url: "/conversation/new" });

    await sendMessage();

    expect(screen.getByLabelText("Message")).toHaveDisplayValue(QUESTION);
  });
});

describe("a failure", () => {
  test.each([
    ["failed", /Your message is saved/],
    ["disconnection", /Can't reach Sundue/],
    ["stall", /That took too long/],
  ] as const)("of kind %s shows its cause and Retry", async (ending, expectedCause) => {
    await renderChat({ ending });
    await sendMessage();
    await receiveAllChunks();

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(getButton("Retry")).toBeEnabled();
  });

  test("is completed by Retry without a duplicate", async () => {
    const { api } = await renderChat({ ending: "failed" });
    await sendMessage();
    await receiveAllChunks();
    api.tutor.ending = "completed";

    await pressButton("Retry");

    await receiveAllChunks();
    expect(api.tutor.messages.map((message) => message.text)).toEqual([QUESTION, REPLY]);
    expect(screen.getAllByText(QUESTION)).toHaveLength(1);
  });

  test("before the server has the message survives a restart", async () => {
    const { api, device, url, closeApp } = await renderChat();
    api.failNextRequest(SEND_ROUTE, new ConnectionLostError());
    await sendMessage();

    closeApp();
    await renderApp({ api, device, url });

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByText("Not sent")).toBeOnTheScreen();
  });

  test("before the server has the message can be discarded", async () => {
    const { api } = await renderChat();
    api.failNextRequest(SEND_ROUTE, new ConnectionLostError());
    await sendMessage();

    await pressButton("Discard");

    expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
  });

  test("with 401 returns to sign-in", async () => {
    const { api, getPathname } = await renderChat();
    api.failNextRequest(SEND_ROUTE, new HttpError(401, "unauthorized"));

    await sendMessage();

    expect(getPathname()).toBe("/sign-in");
  });

  test("with 404 says that the conversation was deleted elsewhere", async () => {
    const { api } = await renderChat();
    api.tutor.conversations = [];

    await sendMessage();

    expect(screen.getByText("This conversation is gone")).toBeOnTheScreen();
  });
});

describe("the daily limit", () => {
  const limitResetsAt = "2026-10-06T14:02:00Z";

  test("shows its notice and blocks sending", async () => {
    await renderChat({ limitResetsAt });

    await sendMessage();

    typeMessage("Another question");
    expect(screen.getByText(LIMIT_NOTICE)).toBeOnTheScreen();
    expect(getButton("Send")).toBeDisabled();
  });

  test("lifts at its reset time", async () => {
    await renderChat({ limitResetsAt });
    await sendMessage();

    await advanceTime(MINUTE_MS);
    await advanceTime(MINUTE_MS);

    expect(screen.queryByText(LIMIT_NOTICE)).not.toBeOnTheScreen();
    expect(getButton("Retry")).toBeEnabled();
  });
});

test("older messages load when the start of the list is reached", async () => {
  await renderChat({ messages: [{}, {}, {}, {}], messagePageSize: 3 });

  await advanceTime(100);

  expect(screen.getAllByText(/^Message \d$/)).toHaveLength(4);
});

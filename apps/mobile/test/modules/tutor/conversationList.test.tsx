import { HttpError } from "@test/fakeApi/FakeServer";
import { buildConversation } from "@test/fakeApi/tutorRoutes";
import { renderApp } from "@test/support/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

import { groupConversationsByDay } from "@/modules/tutor/model/conversationList";

import { createTutorApi, getButton, pressButton, sendMessage } from "./support";

function renderList(conversations = [buildConversation({ title: "Limits" })]) {
  return renderApp({ api: createTutorApi({ conversations }), url: "/tutor" });
}

async function renameConversation(title: string) {
  await pressButton("Options for Limits");
  await pressButton("Rename");
  fireEvent.changeText(screen.getByLabelText("Name"), title);
  await pressButton("Save");
}

async function requestDeletion() {
  await pressButton("Options for Limits");
  await pressButton("Delete conversation");
}

test("conversations are grouped by their day in the profile's time zone", () => {
  const conversations = ["06T14:00", "06T04:00", "06T03:59", "01T12:00"].map((time) =>
    buildConversation({ id: time, lastMessageAt: `2026-10-${time}:00Z` }),
  );

  const sections = groupConversationsByDay(conversations, {
    timeZone: "America/New_York",
    today: "2026-10-06",
  });

  expect(sections.flatMap(({ title, rows }) => [title, ...rows.map((row) => row.id)])).toEqual([
    "Today",
    "06T14:00",
    "06T04:00",
    "Yesterday",
    "06T03:59",
    "Thursday, October 1",
    "01T12:00",
  ]);
});

test("the empty list leads to a new chat", async () => {
  const { getPathname } = await renderList([]);

  await pressButton("Ask the tutor");

  expect(getPathname()).toBe("/conversation/new");
});

test("a failed load can be retried", async () => {
  const api = createTutorApi({ conversations: [buildConversation({ title: "Limits" })] });
  api.failNextRequest("GET /conversations", new HttpError(500, "internal_error"));
  await renderApp({ api, url: "/tutor" });

  await pressButton("Retry");

  expect(screen.getByText("Limits")).toBeOnTheScreen();
});

test("offline, a new conversation needs a connection", async () => {
  const { setOnline } = await renderList();

  await setOnline(false);

  expect(screen.getByText("Needs a connection")).toBeOnTheScreen();
  expect(getButton("New conversation")).toBeDisabled();
});

test("a new conversation is listed while its reply streams", async () => {
  await renderList([]);
  await pressButton("New conversation");
  await sendMessage();

  await pressButton("Back");

  expect(screen.getByText("Replying…")).toBeOnTheScreen();
});

test("a renamed conversation shows its new name", async () => {
  await renderList();

  await renameConversation(" Limits at infinity ");

  expect(getButton("Options for Limits at infinity")).toBeOnTheScreen();
});

test("a blank name is refused on its field", async () => {
  await renderList();

  await renameConversation(" ");

  expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
});

test("a confirmed deletion removes the conversation", async () => {
  const { api } = await renderList();
  await requestDeletion();

  await pressButton("Delete");

  expect(api.tutor.conversations).toEqual([]);
  expect(screen.queryByText("Limits")).not.toBeOnTheScreen();
});

test("a cancelled deletion keeps the conversation", async () => {
  const { api } = await renderList();
  await requestDeletion();

  await pressButton("Cancel");

  expect(api.tutor.conversations).toHaveLength(1);
});

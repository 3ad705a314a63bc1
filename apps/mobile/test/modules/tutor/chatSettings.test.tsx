import { ConnectionLostError } from "@test/fakeApi/FakeServer";
import { renderApp } from "@test/support/renderApp";
import { runAndSettle } from "@test/support/timers";
import { screen } from "@testing-library/react-native";

import {
  assignment,
  course,
  createTutorApi,
  getButton,
  listSentBodies,
  pressButton,
  renderChat,
  sendMessage,
} from "./support";

const CHIP_LABEL = "MATH 152 · Problem set 4";
const context = { courseId: course.id, assignmentId: assignment.id };

function getStepModeSwitch() {
  return screen.getByRole("switch", { name: "Step by step" });
}

async function askAboutAssignment() {
  const app = await renderApp({ api: createTutorApi(), url: `/assignment/${assignment.id}` });
  await pressButton("Ask tutor about this");
  return app;
}

test("a chat opened from an assignment shows its chip", async () => {
  await askAboutAssignment();

  expect(getButton(CHIP_LABEL)).toBeOnTheScreen();
});

test("a chat opened from an assignment sends it in step mode", async () => {
  const { api } = await askAboutAssignment();

  await sendMessage();

  expect(listSentBodies(api)).toMatchObject([{ assignmentId: assignment.id, stepMode: true }]);
});

test("step mode is off in a chat without an assignment", async () => {
  await renderApp({ url: "/conversation/new" });

  expect(getStepModeSwitch()).not.toBeChecked();
});

test("turning on step mode applies to the next message", async () => {
  const { api, user } = await renderChat();
  await user.press(getStepModeSwitch());

  await sendMessage();

  expect(listSentBodies(api)).toMatchObject([{ stepMode: true }]);
});

test("a chosen assignment is saved as the context", async () => {
  const { conversation } = await renderChat();
  await pressButton("Add a course or assignment");
  await pressButton(/Calculus II/);

  await pressButton(/Problem set 4/);

  expect(conversation).toMatchObject(context);
});

test("the chip opens its assignment", async () => {
  const { getPathname } = await renderChat({ conversation: context });

  await pressButton(CHIP_LABEL);

  expect(getPathname()).toBe(`/assignment/${assignment.id}`);
});

test("removing the chip clears the context", async () => {
  const { conversation } = await renderChat({ conversation: context });

  await pressButton("Remove assignment from chat");

  expect(conversation).toMatchObject({ courseId: null, assignmentId: null });
});

test("the chip returns when its removal cannot be saved", async () => {
  const { api } = await renderChat({ conversation: context });
  api.failNextRequest("PATCH /conversations/{id}", new ConnectionLostError());

  await pressButton("Remove assignment from chat");

  expect(getButton(CHIP_LABEL)).toBeOnTheScreen();
});

test("deleting the course elsewhere removes the chip", async () => {
  const { api } = await renderChat({ conversation: context });

  await runAndSettle(() => api.account.deleteRow("courses", course.id));

  expect(screen.queryByText(CHIP_LABEL)).not.toBeOnTheScreen();
});

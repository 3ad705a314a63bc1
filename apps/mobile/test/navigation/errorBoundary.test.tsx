import { pressButton } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { screen } from "@testing-library/react-native";

import { formatGreeting } from "@/modules/home/model/greeting";

jest.mock("@/modules/home/model/greeting");

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation();
  jest.mocked(formatGreeting).mockImplementation(() => {
    throw new Error("formatGreeting failed");
  });
});

test("an error during rendering shows the crash screen", async () => {
  await renderApp();

  expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
});

test("Retry renders the signed-in app again", async () => {
  await renderApp();
  jest.mocked(formatGreeting).mockReturnValue("Good morning, Sam");

  await pressButton("Retry");

  expect(screen.getByRole("heading", { name: "Good morning, Sam" })).toBeOnTheScreen();
});

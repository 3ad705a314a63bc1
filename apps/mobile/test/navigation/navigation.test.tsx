import { renderApp } from "@test/support/renderApp";
import { screen } from "@testing-library/react-native";

test("pressing a tab selects it", async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole("tab", { name: "Calendar" }));

  expect(screen.getByRole("tab", { name: "Calendar" })).toBeSelected();
});

test("an unknown link offers the way to Home", async () => {
  const { user, getPathname } = await renderApp({ url: "/no-such-screen" });

  await user.press(screen.getByRole("button", { name: "Go to Home" }));

  expect(getPathname()).toBe("/");
});

import { pressButton } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

test("an invalid submission announces its first error to screen readers", async () => {
  await renderApp({ url: "/course/new" });

  await pressButton("Save");

  const errorMessage = screen.getByRole("alert").props.children;
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(errorMessage);
});

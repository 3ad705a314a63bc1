import { pressButton, pressControl } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { Appearance } from "react-native";

async function selectAppearance(label: string) {
  await pressButton(/^Appearance/);
  await pressControl("radio", label);
}

test.each([
  ["Dark", "dark"],
  ["System", "unspecified"],
])("the %s appearance sets the native colour scheme to %s", async (label, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await renderApp({ url: "/profile" });
  await selectAppearance("Light");

  await selectAppearance(label);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

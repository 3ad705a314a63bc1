import { fillField, pressButton } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { screen } from "@testing-library/react-native";

import { darkColors } from "@/theme/colors";

async function saveProfileField(label: string, text: string) {
  await pressButton(/^Edit profile/);
  await fillField(label, text);
  await pressButton("Save");
}

test.each([
  ["Name", " Zoë ", { displayName: "Zoë" }],
  ["School", "", { school: null }],
])("saving %s as %j sends only that field", async (label, text, expectedChanges) => {
  const { api } = await renderApp({ url: "/profile", profile: { school: "Example University" } });

  await saveProfileField(label, text);

  const [request] = api.listRequests("PATCH /me");
  expect(request?.body).toEqual({ ...expectedChanges, updatedAt: expect.any(String) });
});

test.each([
  [" ", "Enter your name."],
  ["x".repeat(81), "Use at most 80 characters."],
])("the name %j is refused", async (name, expectedMessage) => {
  await renderApp({ url: "/profile" });

  await saveProfileField("Name", name);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
});

test("the chosen appearance survives a relaunch", async () => {
  const { api, device, user, closeApp } = await renderApp({ url: "/profile" });
  await pressButton(/^Appearance/);
  await user.press(screen.getByRole("radio", { name: "Dark" }));

  closeApp();
  await renderApp({ url: "/profile", api, device });

  expect(screen.getByRole("heading", { name: "Profile" })).toHaveStyle({ color: darkColors.text });
});

test.each([
  ["Rewards", "/rewards"],
  ["Your data", "/settings/privacy"],
  ["Delete my account and data", "/settings/delete-account"],
])("%s opens %s", async (name, expectedPathname) => {
  const { getPathname } = await renderApp({ url: "/profile" });

  await pressButton(name);

  expect(getPathname()).toBe(expectedPathname);
});

test("Sign out returns to Sign-in", async () => {
  const { getPathname } = await renderApp({ url: "/profile" });

  await pressButton("Sign out");

  expect(getPathname()).toBe("/sign-in");
});

test("Sign out asks first while a change is queued", async () => {
  const { getPathname, setOnline } = await renderApp({ url: "/profile" });
  await setOnline(false);
  await saveProfileField("Name", "Zoë");

  await pressButton("Sign out");
  await pressButton("Stay");

  expect(getPathname()).toBe("/profile");
});

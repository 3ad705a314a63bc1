import { ConnectionLostError, HttpError } from "@test/fakeApi/FakeServer";
import { PASSWORD } from "@test/fakeApi/sessionRoutes";
import { fillField, pressButton } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { advanceTime, returnToForeground } from "@test/support/timers";
import { screen } from "@testing-library/react-native";

const SIGN_IN_ROUTE = "POST /auth/sign-in";

async function submitCredentials(email = "sam@example.edu", password = PASSWORD) {
  await fillField("Email", email);
  await fillField("Password", password);
  await pressButton("Sign in");
}

test.each(["sam@example.edu", " sam@example.edu "])(
  "signing in as %j opens Home",
  async (email) => {
    const { getPathname } = await renderApp({ isSignedIn: false });

    await submitCredentials(email);

    expect(getPathname()).toBe("/");
  },
);

test("invalid fields are marked without a request", async () => {
  const { api } = await renderApp({ isSignedIn: false });

  await submitCredentials("sam", "");

  expect(screen.getByText("Enter an address like you@school.edu.")).toBeOnTheScreen();
  expect(screen.getByText("Enter your password.")).toBeOnTheScreen();
  expect(api.listRequests(SIGN_IN_ROUTE)).toEqual([]);
});

test("a refused sign-in offers to create an account with the address filled in", async () => {
  const { user, getPathname } = await renderApp({ isSignedIn: false });
  await submitCredentials("robin@example.edu");

  await user.press(screen.getByLabelText("Create an account"));

  expect(getPathname()).toBe("/sign-up");
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("robin@example.edu");
});

test.each([
  [new HttpError(401, "invalid_credentials"), /don't match/],
  [new HttpError(429, "rate_limited"), /Too many/],
  [new ConnectionLostError(), /Can't reach Sundue/],
])("%s is explained, and the typed password is kept", async (error, expectedMessage) => {
  const { api } = await renderApp({ isSignedIn: false });
  api.failNextRequest(SIGN_IN_ROUTE, error);

  await submitCredentials();

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText("Password")).toHaveDisplayValue(PASSWORD);
});

test("an address that the server rejects is marked on its field", async () => {
  const { api } = await renderApp({ isSignedIn: false });
  const fieldErrors = [{ field: "email", code: "value_error", message: "reserved domain" }];
  api.failNextRequest(SIGN_IN_ROUTE, new HttpError(422, "validation_failed", { fieldErrors }));

  await submitCredentials("sam@campus.local");

  expect(screen.getByText(/^This wasn't accepted/)).toBeOnTheScreen();
});

test("a second press during a request sends nothing", async () => {
  const { api, user } = await renderApp({ isSignedIn: false });
  api.delayNextRequest(SIGN_IN_ROUTE, 5000);
  await submitCredentials();

  await user.press(screen.getByRole("button", { name: "Sign in", busy: true }));
  await advanceTime();

  expect(api.listRequests(SIGN_IN_ROUTE)).toHaveLength(1);
});

test("Show password reveals the password", async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await user.press(screen.getByRole("button", { name: "Show password" }));

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

test("a revoked session returns to Sign-in with a notice", async () => {
  const { api } = await renderApp();
  api.revokeTokens();

  await returnToForeground();

  expect(screen.getByText("You've been signed out")).toBeOnTheScreen();
});

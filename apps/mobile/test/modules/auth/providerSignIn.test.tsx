import { createHash } from "node:crypto";

import { AUTHORIZATION_URL } from "@test/fakeApi/accountRoutes";
import { createFakeApi } from "@test/fakeApi/createFakeApi";
import { HttpError } from "@test/fakeApi/FakeServer";
import { renderApp } from "@test/support/renderApp";
import { advanceTime } from "@test/support/timers";
import { screen } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";

import type { ProviderSignInRequest } from "@/api/generated";
import { deriveCodeChallenge } from "@/modules/auth/data/pkce";
import { redirectSystemPath } from "@/navigation/redirectSystemPath";
import { deviceAuthBrowser } from "@/services/device/deviceAuthBrowser";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => {
  const nodeCrypto = require("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID: nodeCrypto.randomUUID,
    digestStringAsync: async (algorithm: string, data: string, options: { encoding: string }) =>
      nodeCrypto.createHash(algorithm).update(data).digest(options.encoding),
  };
});

const SUCCESS_RESULT = { type: "success", url: "sundue://auth-callback?code=grant-code" };

async function signInWithBrowserResult(result: object) {
  (openAuthSessionAsync as jest.Mock).mockResolvedValue(result);
  const app = await renderApp({ isSignedIn: false, services: { authBrowser: deviceAuthBrowser } });
  await app.user.press(await screen.findByRole("button", { name: "Continue with campus account" }));
  await advanceTime();
  return app;
}

test("signing in at the provider's page opens Home", async () => {
  const { getPathname } = await signInWithBrowserResult(SUCCESS_RESULT);

  expect(openAuthSessionAsync).toHaveBeenCalledWith(AUTHORIZATION_URL, "sundue://auth-callback");
  expect(getPathname()).toBe("/");
});

test("the code is redeemed with the verifier of the challenge", async () => {
  const { api } = await signInWithBrowserResult(SUCCESS_RESULT);

  const [authorization] = api.listRequests("POST /auth/providers/{id}/authorizations");
  const [redemption] = api.listRequests("POST /auth/provider-sign-in");
  const { code, codeVerifier } = redemption!.body as ProviderSignInRequest;
  expect(code).toBe("grant-code");
  expect(authorization?.body).toMatchObject({
    codeChallenge: createHash("sha256").update(codeVerifier).digest("base64url"),
  });
});

test("the challenge matches the example of RFC 7636", async () => {
  const challenge = await deriveCodeChallenge("dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk");

  expect(challenge).toBe("E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM");
});

test.each([
  ["closing the browser", { type: "cancel" }],
  ["declining", { type: "success", url: "sundue://auth-callback?error=access_denied" }],
])("%s returns to Sign-in without an error", async (_action, result) => {
  const { getPathname } = await signInWithBrowserResult(result);

  expect(getPathname()).toBe("/sign-in");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("a failure at the provider is shown", async () => {
  await signInWithBrowserResult({
    type: "success",
    url: "sundue://auth-callback?error=server_error",
  });

  expect(screen.getByRole("alert")).toHaveTextContent(/didn't go through/);
});

test("a server without providers offers only email", async () => {
  const api = createFakeApi();
  api.auth.providers = [];

  await renderApp({ api, isSignedIn: false });

  expect(screen.queryByText("or")).toBeNull();
});

test("a provider list that failed to load can be loaded again", async () => {
  const api = createFakeApi();
  api.failNextRequest("GET /auth/providers", new HttpError(400, "bad_request"));
  const { user } = await renderApp({ api, isSignedIn: false });

  await user.press(await screen.findByRole("button", { name: "Load other ways to sign in" }));

  expect(await screen.findByRole("button", { name: /^Continue with/ })).toBeOnTheScreen();
});

test.each([
  ["sundue://auth-callback?code=grant-code", null],
  ["sundue://assignment/1", "sundue://assignment/1"],
])("the router receives the deep link %s as %s", (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});

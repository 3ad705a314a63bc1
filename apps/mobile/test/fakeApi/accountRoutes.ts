import { buildPlanner, buildUser } from "@test/support/builders";

import type * as api from "@/api/generated";

import type { FakeAccount } from "./FakeAccount";
import { type FakeServer, HttpError } from "./FakeServer";

/** The code in every fake email. */
export const EMAIL_CODE = "482913";
export const AUTHORIZATION_URL = "https://login.example.edu/authorize";

export function addAccountRoutes(server: FakeServer) {
  const script = { providers: [{ id: "campus", displayName: "campus account" }] };

  function signInAccount(account: FakeAccount): api.SignInResponse {
    return { token: server.issueToken(account), user: account.planner.user };
  }

  server.addPublicRoute<api.RequestEmailCodeData, void>("POST /auth/email-codes", () => undefined);
  server.addPublicRoute<api.SignUpData, api.SignInResponse>("POST /auth/sign-up", ({ body }) => {
    const { code, email, displayName, timeZone } = body;
    requireEmailCode(code);
    const user = buildUser({ email, displayName, timeZone });
    return signInAccount(server.addAccount(buildPlanner({ user })));
  });
  server.addPublicRoute<api.ResetPasswordData, api.SignInResponse>(
    "POST /auth/reset-password",
    ({ body }) => {
      requireEmailCode(body.code);
      return signInAccount(server.accounts[0]!);
    },
  );

  server.addPublicRoute<api.ListProvidersData, api.Provider[]>(
    "GET /auth/providers",
    () => script.providers,
  );
  server.addPublicRoute<api.StartProviderAuthorizationData, api.ProviderAuthorizationResponse>(
    "POST /auth/providers/{id}/authorizations",
    () => ({ authorizationUrl: AUTHORIZATION_URL }),
  );
  server.addPublicRoute<api.SignInWithProviderData, api.SignInResponse>(
    "POST /auth/provider-sign-in",
    () => signInAccount(server.accounts[0]!),
  );

  server.addRoute<api.DeleteAccountData, void>("DELETE /account", () =>
    server.revokeTokens("account_deleted"),
  );
  return script;
}

function requireEmailCode(code: string): void {
  if (code !== EMAIL_CODE) {
    throw new HttpError(400, "invalid_email_code");
  }
}

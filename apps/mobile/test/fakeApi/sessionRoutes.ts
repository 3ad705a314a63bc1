import type * as api from "@/api/generated";

import { type FakeServer, HttpError } from "./FakeServer";

/** The password of every fake account. */
export const PASSWORD = "correct horse battery";

export function addSessionRoutes(server: FakeServer): void {
  server.addPublicRoute<api.SignInData, api.SignInResponse>("POST /auth/sign-in", ({ body }) => {
    const account = server.accounts.find(({ planner }) => planner.user.email === body.email);
    if (!account || body.password !== PASSWORD) {
      throw new HttpError(401, "invalid_credentials");
    }
    return { token: server.issueToken(account), user: account.planner.user };
  });

  server.addRoute<api.SignOutData, void>("POST /auth/sign-out", () => undefined);
  server.addRoute<api.SetPushTokenData, void>("PUT /me/push-token", () => undefined);

  server.addRoute<api.UpdateProfileData, api.User>("PATCH /me", ({ body }, account) => {
    const { user } = account.planner;
    const reminderLeadHours = { ...user.reminderLeadHours, ...body.reminderLeadHours };
    account.saveRows({ user: { ...user, ...body, reminderLeadHours } });
    return account.planner.user;
  });
}

import { pressButton } from "../e2e/support/actions";
import { fillField, submitSignIn, waitForText } from "./support/actions";
import { captureScenes } from "./support/captureScenes";
import { stallRequests } from "./support/network";

captureScenes(
  { isSignedIn: false },
  {
    "auth/sign-in": (page) => waitForText(page, "Continue with campus account"),
    "auth/sign-in-invalid": (page) => pressButton(page, "Sign in"),
    "auth/sign-in-error": async (page, account) => {
      await submitSignIn(page, { ...account, password: "an incorrect password" });
      await page.getByRole("button", { name: "Create an account", exact: true }).waitFor();
    },
    "auth/sign-in-submitting": async (page, account) => {
      await stallRequests(page, "/auth/sign-in");
      await submitSignIn(page, account);
    },
    "auth/reset-password": (page) => pressButton(page, "Forgot password?"),
    "auth/sign-up": async (page) => {
      await pressButton(page, "Back");
      await pressButton(page, "New here? Create an account");
    },
    "auth/email-code": async (page, account) => {
      await fillField(page, "Name", "Sam");
      await fillField(page, "Password", account.password);
      await pressButton(page, "Continue");
      await waitForText(page, "Check your email");
    },
  },
);

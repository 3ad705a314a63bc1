import { EMAIL_CODE } from "@test/fakeApi/accountRoutes";
import { HttpError } from "@test/fakeApi/FakeServer";
import { PASSWORD } from "@test/fakeApi/sessionRoutes";
import { fillField, pressButton } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { advanceTime, runAndSettle } from "@test/support/timers";
import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

const EMAIL = "robin+school@example.edu";
const CODE_ROUTE = "POST /auth/email-codes";

async function fillSignUpForm(password = PASSWORD) {
  const app = await renderApp({ isSignedIn: false });
  await pressButton(/Create an account/);
  await fillField("Name", "Robin");
  await fillField("Email", EMAIL);
  await fillField("Password", password);
  return app;
}

async function openCodeStep() {
  const app = await fillSignUpForm();
  await pressButton("Continue");
  return app;
}

test("the last digit of the code creates the account in the device's time zone", async () => {
  const { api, getPathname } = await openCodeStep();

  await fillField("Code", EMAIL_CODE);

  expect(api.listRequests("POST /auth/sign-up").map(({ body }) => body)).toEqual([
    {
      displayName: "Robin",
      email: EMAIL,
      password: PASSWORD,
      code: EMAIL_CODE,
      timeZone: "America/New_York",
    },
  ]);
  expect(getPathname()).toBe("/");
});

test("a password reset starts from the typed address and ends on Home", async () => {
  const { api, getPathname } = await renderApp({ isSignedIn: false });
  await fillField("Email", EMAIL);
  await pressButton("Forgot password?");
  await fillField("New password", PASSWORD);
  await pressButton("Continue");

  await fillField("Code", EMAIL_CODE);

  expect(api.listRequests(CODE_ROUTE)[0]?.body).toEqual({
    email: EMAIL,
    purpose: "password_reset",
  });
  expect(getPathname()).toBe("/");
});

test.each(["482 913", "482913 is your Sundue code"])("pasted %j is accepted", async (text) => {
  const { getPathname } = await openCodeStep();

  await fillField("Code", text);

  expect(getPathname()).toBe("/");
});

test("a short password is refused before a code is sent", async () => {
  const { api } = await fillSignUpForm("short");

  await pressButton("Continue");

  expect(screen.getByRole("alert")).toHaveTextContent("Use at least 8 characters.");
  expect(api.listRequests(CODE_ROUTE)).toEqual([]);
});

test("a failed code request stays on the form with the cause", async () => {
  const { api } = await fillSignUpForm();
  api.failNextRequest(CODE_ROUTE, new HttpError(429, "rate_limited"));

  await pressButton("Continue");

  expect(screen.getByRole("alert")).toHaveTextContent(/Too many/);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Robin");
});

test("a wrong code is explained and cleared", async () => {
  await openCodeStep();

  await fillField("Code", "000000");

  expect(screen.getByRole("alert")).toHaveTextContent(/That code isn't right/);
  expect(screen.getByLabelText("Code")).toHaveDisplayValue("");
});

test("an address that has an account leads to its password reset", async () => {
  const { api } = await openCodeStep();
  api.failNextRequest("POST /auth/sign-up", new HttpError(409, "email_taken"));
  await fillField("Code", EMAIL_CODE);

  await pressButton("Reset its password");

  expect(screen.getByRole("heading", { name: "Reset your password" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(EMAIL);
});

test("the system's Back returns from the code to the filled form", async () => {
  await openCodeStep();

  await runAndSettle(() => router.back());

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Robin");
});

describe("leaving the form", () => {
  test("does not ask when only the address was carried over", async () => {
    const { getPathname } = await renderApp({ isSignedIn: false });
    await fillField("Email", EMAIL);
    await pressButton("Forgot password?");

    await pressButton("Back");

    expect(getPathname()).toBe("/sign-in");
  });

  test.each([
    ["Keep editing", "/sign-up"],
    ["Discard", "/sign-in"],
  ])("asks when it is filled, and %s ends on %s", async (answer, expectedPathname) => {
    const { getPathname } = await fillSignUpForm();
    await pressButton("Back");

    await pressButton(answer);

    expect(getPathname()).toBe(expectedPathname);
  });

  test("asks after returning from the code", async () => {
    await openCodeStep();
    await pressButton("Back");

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("resending", () => {
  test("is disabled during the countdown", async () => {
    await openCodeStep();

    await advanceTime(10_000);

    expect(screen.getByRole("button", { name: "Send a new code in 20s" })).toBeDisabled();
  });

  test("counts the time spent in the mail app, where timers pause", async () => {
    await openCodeStep();

    jest.setSystemTime(Date.now() + 60_000);
    await advanceTime(1000);

    expect(screen.getByRole("button", { name: "Send a new code" })).toBeEnabled();
  });

  test("requests a new code and restarts the countdown", async () => {
    const { api } = await openCodeStep();
    await advanceTime(30_000);

    await pressButton("Send a new code");

    expect(api.listRequests(CODE_ROUTE)).toHaveLength(2);
    expect(screen.getByRole("button", { name: "Send a new code in 30s" })).toBeDisabled();
  });
});

import { buildCourse } from "@test/support/builders";
import { fillField, pressButton } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { advanceTime, returnToForeground } from "@test/support/timers";
import { screen, userEvent } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";

async function moveDevice(timeZone: string) {
  jest.mocked(getCalendars).mockReturnValue([{ ...getCalendars()[0], timeZone }]);
  await returnToForeground();
}

async function chooseTokyoInProfile() {
  await userEvent.press(screen.getByRole("tab", { name: "Profile" }));
  await pressButton(/^Time zone/);
  await fillField("Search city or country", "japan");
  await userEvent.press(screen.getByRole("radio", { name: /^Tokyo/ }));
  await advanceTime();
}

function queryOffer() {
  return screen.queryByText(/^Your phone is on/);
}

describe("the time zone list", () => {
  test("saves the chosen zone", async () => {
    const { api } = await renderApp();

    await chooseTokyoInProfile();

    expect(api.account.planner.user.timeZone).toBe("Asia/Tokyo");
  });

  test("marks the profile's zone and shows its current time", async () => {
    await renderApp({ url: "/settings/time-zone" });

    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(/New York.*10:00 AM/);
  });

  test("says when nothing matches", async () => {
    await renderApp({ url: "/settings/time-zone" });

    await fillField("Search city or country", "Atlantis");

    expect(screen.getByRole("heading", { name: "No time zone found" })).toBeOnTheScreen();
  });
});

describe("Home's offer to switch", () => {
  const rows = { courses: [buildCourse()] };

  test("appears when the device moves to another zone", async () => {
    await renderApp({ rows });

    await moveDevice("Asia/Tokyo");

    expect(queryOffer()).toHaveTextContent("Your phone is on Tokyo time");
  });

  test("changes the profile when accepted", async () => {
    const { api } = await renderApp({ rows });
    await moveDevice("Asia/Tokyo");

    await pressButton("Switch");

    expect(api.account.planner.user.timeZone).toBe("Asia/Tokyo");
    expect(queryOffer()).toBeNull();
  });

  test("stays dismissed after a relaunch", async () => {
    const { api, device, closeApp } = await renderApp({ rows });
    await moveDevice("Asia/Tokyo");
    await pressButton("Keep New York time");

    closeApp();
    await renderApp({ api, device });

    expect(queryOffer()).toBeNull();
  });

  test("appears again on a second trip to a dismissed zone", async () => {
    await renderApp({ rows });
    await moveDevice("Asia/Tokyo");
    await pressButton("Keep New York time");
    await moveDevice("America/New_York");

    await moveDevice("Asia/Tokyo");

    expect(queryOffer()).toBeOnTheScreen();
  });

  test("does not appear for another name of the same zone", async () => {
    await renderApp({ rows, profile: { timeZone: "Asia/Kolkata" } });

    await moveDevice("Asia/Calcutta");

    expect(queryOffer()).toBeNull();
  });

  test("does not appear after the student chooses another zone by hand", async () => {
    const { user } = await renderApp({ rows });
    await chooseTokyoInProfile();

    await user.press(screen.getByRole("tab", { name: "Home" }));

    expect(queryOffer()).toBeNull();
  });

  test("does not save a zone that this phone cannot convert", async () => {
    const { api } = await renderApp({ rows });
    await moveDevice("Mars/Olympus");

    await pressButton("Switch");

    expect(api.listRequests("PATCH /me")).toEqual([]);
  });
});

import { listAssignments, listClassSessions } from "@/api/generated";
import { toIsoInstant } from "@/lib/time";

import { signIn } from "./support/accounts";
import { openTab, pickDateOrTime, pressButton } from "./support/actions";
import { TIME_ZONE } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { getDateInDays, seedAssignment, seedClassSession, seedCourse } from "./support/seed";

const VIOLET_FILL = "rgb(236, 232, 251)";

test(
  "a manual course's lectures appear in the week view in its colour",
  { tag: "@acceptance" },
  async ({ page, account }) => {
    await signIn(page, account);

    await pressButton(page, "Add your first course");
    await pressButton(page, /^Enter manually/);
    await page.getByRole("textbox", { name: "Course name" }).fill("Biology 101");
    await page.getByRole("radio", { name: "Violet" }).click();
    await pressButton(page, "Add a class time");
    await page.getByRole("checkbox", { name: "Monday" }).click();
    await page.getByRole("checkbox", { name: "Wednesday" }).click();
    await pickDateOrTime(page, "Starts", "10:00");
    await pickDateOrTime(page, "Ends", "11:15");
    await pressButton(page, "Done");
    await pressButton(page, "Save");
    await page.getByRole("heading", { name: "Biology 101" }).waitFor();
    await pressButton(page, "Back");
    await openTab(page, "Calendar");

    for (const weekday of ["Monday", "Wednesday"]) {
      const name = `Biology 101 lecture, ${weekday}, 10:00 – 11:15 AM`;
      await expect(page.getByRole("button", { name })).toHaveCSS("background-color", VIOLET_FILL);
    }
  },
);

test(
  "deleting a course removes its assignments, sessions and markers",
  { tag: "@acceptance" },
  async ({ page, account }) => {
    const { client } = account;
    const course = await seedCourse(account, { name: "Biology 101" });
    const dueAt = toIsoInstant(getDateInDays(0), "23:59", TIME_ZONE);
    await seedClassSession(account, course, { weekdays: [1, 3] });
    for (const number of [1, 2, 3, 4, 5]) {
      await seedAssignment(account, course, { title: `Worksheet ${number}`, dueAt });
    }
    const classBlocks = page.getByRole("button", { name: /^Biology 101 lecture/ });
    const dueMarkers = page.getByRole("button", { name: /^Worksheet/ });
    await signIn(page, account);
    await openTab(page, "Calendar");
    await expect(classBlocks).toHaveCount(2);
    await expect(dueMarkers.first()).toBeVisible();

    await openTab(page, "Courses");
    await pressButton(page, /^Biology 101,/);
    await pressButton(page, "Course menu");
    await pressButton(page, "Delete course");
    await pressButton(page, "Delete");

    await expect(page.getByRole("heading", { name: "No courses yet" })).toBeVisible();
    await openTab(page, "Calendar");
    await expect(classBlocks.or(dueMarkers)).toHaveCount(0);
    await expect.poll(async () => (await listAssignments({ client })).data).toEqual([]);
    expect((await listClassSessions({ client })).data).toEqual([]);
  },
);

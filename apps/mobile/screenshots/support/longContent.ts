import { DAY_MS } from "@/lib/time";

import type { Account } from "../../e2e/support/accounts";
import { seedAssignment, seedClassSession, seedCourse } from "../../e2e/support/seed";
import { getSceneTimeMs } from "./clock";

/** 80 characters, the maximum. */
const LONG_COURSE_NAME =
  "Interdisciplinary Perspectives on Globalization, Sustainability and Human Rights";

/** 120 characters, the maximum. */
export const LONG_TITLE =
  "Comparative analysis of intergovernmental responses to transboundary water scarcity, with a fully annotated bibliography";

export async function seedLongContent(account: Account) {
  const course = await seedCourse(account, {
    name: LONG_COURSE_NAME,
    code: "INTL-GLOB 4875W-002",
    term: "Second summer session",
    instructor: "Professor Maximiliana Featherstonehaugh-Oyelaran",
  });
  await seedClassSession(account, course, {
    weekdays: [1, 2, 3, 4, 5],
    location: "Humanities and Social Sciences Building, auditorium 1204",
  });
  const dueAt = new Date(getSceneTimeMs() + 2 * DAY_MS).toISOString();
  await seedAssignment(account, course, { title: LONG_TITLE, dueAt, weightPct: 12.5 });
}

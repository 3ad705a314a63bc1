import { test as base } from "@playwright/test";

import { type Account, createAccount } from "./accounts";

export { expect } from "@playwright/test";

/** Gives each test an empty account of its own. */
export const test = base.extend<{ account: Account }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  account: async ({}, provide) => provide(await createAccount()),
});

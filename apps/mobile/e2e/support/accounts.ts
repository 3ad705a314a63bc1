import type { Page } from "@playwright/test";
import axios from "axios";

import { type Client, createClient } from "@/api/generated/client";

import { API_URL, TIME_ZONE } from "./environment";

export type AccountContent = "empty" | "semester" | "large";

export interface Account {
  email: string;
  password: string;
  /** Calls the API as this account: `listCourses({ client })`. */
  client: Client;
}

export function createAccountClient(token: string): Client {
  return createClient({ baseURL: API_URL, auth: token, throwOnError: true });
}

export async function createAccount(
  content: AccountContent = "empty",
  seededAt?: Date,
): Promise<Account> {
  const { data } = await axios.post(`${API_URL}/dev/accounts`, {
    content,
    seededAt,
    timeZone: TIME_ZONE,
  });
  const client = createAccountClient(data.token);
  return { email: data.email, password: data.password, client };
}

export async function signIn(page: Page, { email, password }: Omit<Account, "client">) {
  await page.goto("/");
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await page.getByRole("tab", { name: "Home" }).waitFor();
  await page.getByRole("progressbar", { name: "Loading" }).waitFor({ state: "hidden" });
}

import { APP_REDIRECT_URI } from "@/services/AuthBrowser";

/**
 * Android delivers the provider's redirect as a deep link too. It belongs to the auth session,
 * so the router ignores it instead of showing the not-found screen.
 */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(APP_REDIRECT_URI) ? null : path;
}

/** The system browser, as provider sign-in uses it. */
export interface AuthBrowser {
  /** The address at which the browser returns to the app. */
  redirectUri: string;
  /** Opens `url`. Resolves to the full redirect URL, or to null if the student closes the page. */
  openAuthSession: (url: string) => Promise<string | null>;
}

/** The server redirects to no other address. The scheme is the one in app.json. */
export const APP_REDIRECT_URI = "sundue://auth-callback";

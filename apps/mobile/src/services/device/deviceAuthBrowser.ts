import { openAuthSessionAsync } from "expo-web-browser";

import { APP_REDIRECT_URI, type AuthBrowser } from "../AuthBrowser";

export const deviceAuthBrowser: AuthBrowser = {
  redirectUri: APP_REDIRECT_URI,
  openAuthSession: async (url) => {
    const result = await openAuthSessionAsync(url, APP_REDIRECT_URI);
    return result.type === "success" ? result.url : null;
  },
};

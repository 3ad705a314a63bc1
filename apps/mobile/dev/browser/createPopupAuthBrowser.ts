import type { AuthBrowser } from "@/services/AuthBrowser";

const POLL_INTERVAL_MS = 50;

/** Runs provider sign-in in a popup, since a desktop browser cannot open the app's scheme. */
export function createPopupAuthBrowser(): AuthBrowser {
  const redirectUri = `${window.location.origin}/auth-callback`;

  async function openAuthSession(url: string): Promise<string | null> {
    const popup = window.open(url, "_blank", "popup,width=420,height=560");
    if (!popup) {
      throw new Error("window.open returned null: the browser blocked the popup.");
    }
    while (!popup.closed) {
      const popupUrl = readSameOriginUrl(popup);
      if (popupUrl?.startsWith(redirectUri)) {
        popup.close();
        return popupUrl;
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return null;
  }

  return { redirectUri, openAuthSession };
}

function readSameOriginUrl(popup: Window): string | null {
  try {
    return popup.location.href;
  } catch {
    // Reading the location throws while the popup shows the provider's origin.
    return null;
  }
}

import { ApiError } from "@/api/ApiError";
import type { ApiClient } from "@/api/createApiClient";
import {
  type SignInResponse,
  signInWithProvider,
  startProviderAuthorization,
} from "@/api/generated";
import type { AuthBrowser } from "@/services/AuthBrowser";

import { createCodeVerifier, deriveCodeChallenge } from "./pkce";

interface ProviderSignInOptions {
  client: ApiClient;
  authBrowser: AuthBrowser;
  providerId: string;
  timeZone: string;
}

/** Resolves to null if the student closes the browser or declines at the provider. */
export async function runProviderSignIn({
  client,
  authBrowser,
  providerId,
  timeZone,
}: ProviderSignInOptions): Promise<SignInResponse | null> {
  const codeVerifier = createCodeVerifier();
  const codeChallenge = await deriveCodeChallenge(codeVerifier);
  const { data: authorization } = await startProviderAuthorization({
    client,
    path: { id: providerId },
    body: { codeChallenge, redirectUri: authBrowser.redirectUri, timeZone },
  });

  const redirectUrl = await authBrowser.openAuthSession(authorization.authorizationUrl);
  const code = redirectUrl === null ? null : parseRedirectCode(redirectUrl);
  if (code === null) {
    return null;
  }
  const { data } = await signInWithProvider({ client, body: { code, codeVerifier } });
  return data;
}

function parseRedirectCode(redirectUrl: string): string | null {
  const { searchParams } = new URL(redirectUrl);
  const code = searchParams.get("code");
  const error = searchParams.get("error");
  if (code === null && error !== "access_denied") {
    throw new ApiError("provider_sign_in_failed", `The redirect has no code: error=${error}.`);
  }
  return code;
}

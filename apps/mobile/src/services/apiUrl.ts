/** Returns the API's base URL without a trailing slash. Throws unless it uses TLS. */
export function parseApiUrl(value: string | undefined): string {
  const url = value?.trim();
  if (!url?.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_API_URL=${value ?? "(unset)"} must start with https://.`);
  }
  return url.replace(/\/+$/, "");
}

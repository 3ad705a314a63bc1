const WEB_SCHEME_PATTERN = /^https?:\/\//i;
const DOMAIN = String.raw`[^\s./:@?#]+(\.[^\s./:@?#]+)+`;
const OPTIONAL_PORT = String.raw`(:\d+)?`;
const HOST_END = "([/?#]|$)";
const SCHEMELESS_LINK_PATTERN = new RegExp(`^${DOMAIN}${OPTIONAL_PORT}${HOST_END}`);
const WWW_PREFIX_PATTERN = /^www\./i;
const TRAILING_SLASH_PATTERN = /\/$/;

export function isWebLink(url: string): boolean {
  return WEB_SCHEME_PATTERN.test(url);
}

/** Adds "https://" to a link that starts with a domain, and lowercases a web scheme. */
export function normalizeLink(text: string): string {
  const link = text.trim();
  return SCHEMELESS_LINK_PATTERN.test(link)
    ? `https://${link}`
    : link.replace(WEB_SCHEME_PATTERN, (scheme) => scheme.toLowerCase());
}

/** "example.edu/notes" for "https://www.example.edu/notes/". */
export function formatLink(url: string): string {
  return url
    .replace(WEB_SCHEME_PATTERN, "")
    .replace(WWW_PREFIX_PATTERN, "")
    .replace(TRAILING_SLASH_PATTERN, "");
}

import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from "expo-crypto";

/** Two random UUIDs give 72 of the characters that RFC 7636 allows. */
export function createCodeVerifier(): string {
  return randomUUID() + randomUUID();
}

/** Returns the S256 challenge: the SHA-256 digest in unpadded base64url. */
export async function deriveCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");
}

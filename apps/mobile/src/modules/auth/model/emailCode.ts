export const EMAIL_CODE_LENGTH = 6;

const NON_DIGITS = /\D/g;

/** Extracts the code from typed or pasted text, such as "123 456 is your Sundue code". */
export function parseEmailCode(text: string): string {
  return text.replace(NON_DIGITS, "").slice(0, EMAIL_CODE_LENGTH);
}

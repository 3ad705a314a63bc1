export const MAX_MESSAGE_LENGTH = 4000;

const GENERATED_TITLE_LENGTH = 60;
const PARTIAL_LAST_WORD_PATTERN = / \S{0,20}$/;

/** A message that the student is writing. */
export interface Draft {
  text: string;
  photoUri: string | null;
}

export const EMPTY_DRAFT: Draft = { text: "", photoUri: null };

/** Counts code points without surrounding spaces, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function isSendable({ text, photoUri }: Draft): boolean {
  const characterCount = countCharacters(text);
  return characterCount <= MAX_MESSAGE_LENGTH && (characterCount > 0 || photoUri !== null);
}

/** Returns the title of a conversation that starts with `draft`. */
export function buildConversationTitle(draft: Draft): string {
  const characters = Array.from(draft.text.trim().replace(/\s+/g, " "));
  if (characters.length <= GENERATED_TITLE_LENGTH) {
    return characters.join("") || "Photo of a problem";
  }
  const start = characters.slice(0, GENERATED_TITLE_LENGTH).join("");
  return `${start.replace(PARTIAL_LAST_WORD_PATTERN, "")}…`;
}

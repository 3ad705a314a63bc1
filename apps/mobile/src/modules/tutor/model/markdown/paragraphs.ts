import { type FormulaToken, type MarkdownToken, narrowTokens } from "./parseMarkdown";
import { typesetFormula } from "./typesetFormula";

/** A formula cannot wrap, and a wider one would be illegible when shrunk to fit a line. */
const MAX_INLINE_WIDTH_EM = 18;
const STEP_LABEL_PATTERN = /^step \d+:?$/i;
const SENTENCE_BREAK_PATTERN = /[.!?]\s/;

export function isStepLabel(text: string): boolean {
  return STEP_LABEL_PATTERN.test(text);
}

export function isSingleQuestion(text: string): boolean {
  return text.endsWith("?") && !SENTENCE_BREAK_PATTERN.test(text);
}

/** Splits a paragraph into runs of inline tokens and the display formulas between them. */
export function splitAtDisplayFormulas(
  tokens: readonly MarkdownToken[],
): (MarkdownToken[] | FormulaToken)[] {
  const parts: (MarkdownToken[] | FormulaToken)[] = [];
  for (const token of tokens) {
    const lastPart = parts.at(-1);
    if (token.type === "formula" && needsOwnLine(token)) {
      parts.push(token);
    } else if (Array.isArray(lastPart)) {
      lastPart.push(token);
    } else {
      parts.push([token]);
    }
  }
  // The full stop after a display formula would otherwise be a line of its own.
  return parts.filter((part, index) => index === 0 || !isPunctuationOnly(part));
}

/** VoiceOver skips a view inside a text, so a text with a formula needs a label that includes it. */
export function buildAccessibilityLabel(tokens: readonly MarkdownToken[]): string | undefined {
  const leaves = tokens.flatMap(listLeafTokens);
  const hasFormula = leaves.some((token) => token.type === "formula");
  return hasFormula
    ? leaves.map((token) => (token.type === "formula" ? token.tex : token.raw)).join("")
    : undefined;
}

function listLeafTokens(token: MarkdownToken): MarkdownToken[] {
  return "tokens" in token ? narrowTokens(token.tokens).flatMap(listLeafTokens) : [token];
}

function needsOwnLine(token: FormulaToken): boolean {
  return token.isDisplay || (typesetFormula(token)?.width ?? 0) > MAX_INLINE_WIDTH_EM;
}

function isPunctuationOnly(part: MarkdownToken[] | FormulaToken): boolean {
  return Array.isArray(part) && part.every((token) => ["", ".", ","].includes(token.raw.trim()));
}

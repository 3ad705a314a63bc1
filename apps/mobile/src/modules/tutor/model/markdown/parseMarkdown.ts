import { Marked, type MarkedToken, type Token, type TokenizerExtension } from "marked";
import remend from "remend";

export interface FormulaToken {
  type: "formula";
  raw: string;
  tex: string;
  isDisplay: boolean;
}

export type MarkdownToken = MarkedToken | FormulaToken;

const CODE = "```[^]*?(?:```|$)|`[^`\\n]*`";
const DISPLAY_FORMULA = String.raw`\$\$[^]+?\$\$|\\\[[^]+?\\\]`;
// Pandoc's rule keeps prices as text: no space inside either dollar sign, and no digit after.
const DOLLAR_FORMULA = String.raw`\$(?!\s)(?:\\.|[^\\$\n])*?(?:\\.|[^\\$\s])\$(?!\d)`;
const INLINE_FORMULA = String.raw`${DOLLAR_FORMULA}|\\\(.+?\\\)`;
const UNFINISHED_FORMULA = String.raw`(?:\$\$|\\\[)[^]*$|(?:\$(?![\d\s])|\\\().*$`;

const BLOCK_START_PATTERN = /\n *(?:\$\$|\\\[)/;
const BLOCK_PATTERN = new RegExp(String.raw`^ *(?:${DISPLAY_FORMULA})`);
const INLINE_START_PATTERN = /\$|\\[([]/;
const INLINE_PATTERN = new RegExp(`^(?:${DISPLAY_FORMULA}|${INLINE_FORMULA})`);
const DELIMITERS_PATTERN = /^(?:\$\$?|\\[([])|(?:\$\$?|\\[)\]])$/g;
// A matrix or a full-size fraction is too tall for a line of text.
const DISPLAY_STYLE_PATTERN = /^\s*(?:\$\$|\\\[)|\\(?:begin|dfrac|displaystyle)\b/;
const FORMULA_SCAN_PATTERN = new RegExp(
  `(${CODE}|${DISPLAY_FORMULA}|${INLINE_FORMULA})|${UNFINISHED_FORMULA}`,
  "g",
);

const parser = new Marked({
  breaks: true,
  extensions: [
    createFormulaExtension("block", BLOCK_START_PATTERN, BLOCK_PATTERN),
    createFormulaExtension("inline", INLINE_START_PATTERN, INLINE_PATTERN),
  ],
});

export function parseMarkdown(text: string): MarkdownToken[] {
  return narrowTokens(parser.lexer(text));
}

/** Closes open emphasis and hides an unfinished formula, so that a stream shows no markup. */
export function repairPartialMarkdown(text: string): string {
  const finishedText = text.replace(FORMULA_SCAN_PATTERN, "$1");
  return remend(finishedText, { katex: false, htmlTags: false, linkMode: "text-only" });
}

/** marked's `Token` includes a catch-all member, which prevents narrowing by `type`. */
export function narrowTokens(tokens: Token[] = []): MarkdownToken[] {
  return tokens as MarkdownToken[];
}

function createFormulaExtension(
  level: TokenizerExtension["level"],
  startPattern: RegExp,
  pattern: RegExp,
): TokenizerExtension {
  return {
    name: "formula",
    level,
    start: (source) => startPattern.exec(source)?.index,
    tokenizer: (source): FormulaToken | undefined => {
      const raw = pattern.exec(source)?.[0];
      if (raw === undefined) {
        return undefined;
      }
      const tex = raw.trim().replace(DELIMITERS_PATTERN, "").trim();
      return { type: "formula", raw, tex, isDisplay: DISPLAY_STYLE_PATTERN.test(raw) };
    },
  };
}

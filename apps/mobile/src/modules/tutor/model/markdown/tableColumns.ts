import type { Tokens } from "marked";

import { type MarkdownToken, narrowTokens } from "./parseMarkdown";
import { typesetFormula } from "./typesetFormula";

/** Estimated widths of a column's content, as multiples of the font size. */
export interface ColumnWidths {
  minimum: number;
  unwrapped: number;
}

const AVERAGE_CHARACTER_EM = 0.56;
/** Text narrower than this is not wrapped. */
const MIN_WRAPPED_EM = 6;

/** React Native has no table layout, so every row takes its widths from this estimate. */
export function estimateColumnWidths({ header, rows }: Tokens.Table): ColumnWidths[] {
  return header.map((headerCell, columnIndex) => {
    const cells = [headerCell, ...rows.map((row) => row[columnIndex])];
    const wordWidths = cells.map((cell) => narrowTokens(cell?.tokens).flatMap(measureWords));
    const unwrapped = Math.max(1, ...wordWidths.map(sumWidths));
    const minimum = Math.max(Math.min(unwrapped, MIN_WRAPPED_EM), ...wordWidths.flat());
    return { minimum, unwrapped };
  });
}

export function sumWidths(widths: readonly number[]): number {
  return widths.reduce((total, width) => total + width, 0);
}

function measureWords(token: MarkdownToken): number[] {
  const drawing = token.type === "formula" && typesetFormula({ ...token, isDisplay: false });
  if (drawing) {
    return [drawing.width + 1];
  }
  return token.raw.split(" ").map((word) => (word.length + 0.5) * AVERAGE_CHARACTER_EM);
}

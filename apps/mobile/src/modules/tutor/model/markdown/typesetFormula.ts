import type * as MathJax from "./mathjax";
import type { FormulaToken } from "./parseMarkdown";

/** A typeset formula. Its lengths are multiples of the font size. */
export interface FormulaDrawing {
  svg: string;
  width: number;
  height: number;
  /** The part of `height` above the baseline. */
  ascent: number;
}

const UNITS_PER_EM = 1000;
const MAX_CACHE_SIZE = 500;
// A native SVG view allocates a bitmap of its whole size.
const MAX_WIDTH_EM = 60;
const MAX_HEIGHT_EM = 40;

const ROOT_PATTERN = /^<svg [^>]*viewBox="([^"]+)"[^>]*>([^]*)<\/svg>$/;
const NESTED_SVG_PATTERN = /<svg( [^>]*)>(.*?)<\/svg>/g;
const TABLE_RULE_PATTERN = / data-(?:line|frame)="\w+"/g;
const BROWSER_ATTRIBUTE_PATTERN = / (?:data-[\w-]+|class|style)="[^"]*"/g;
const TAG_PATTERN = /\\tag\{([^{}]*)\}/g;

const cache = new Map<string, FormulaDrawing | null>();

/** Returns null when the formula is invalid or too large to draw. */
export function typesetFormula({
  tex,
  isDisplay,
}: Pick<FormulaToken, "tex" | "isDisplay">): FormulaDrawing | null {
  const cacheKey = `${isDisplay}:${tex}`;
  if (!cache.has(cacheKey)) {
    if (cache.size >= MAX_CACHE_SIZE) {
      cache.clear();
    }
    cache.set(cacheKey, drawFormula(tex, isDisplay));
  }
  return cache.get(cacheKey) ?? null;
}

function drawFormula(tex: string, isDisplay: boolean): FormulaDrawing | null {
  // MathJax is evaluated at the first formula, not at start-up.
  const { convertTexToSvg }: typeof MathJax = require("./mathjax");
  try {
    // MathJax aligns a tag with the edge of a page, and there is no page here.
    return parseDrawing(
      convertTexToSvg(tex.replace(TAG_PATTERN, "\\qquad\\text{($1)}"), isDisplay),
    );
  } catch {
    return null;
  }
}

function parseDrawing(markup: string): FormulaDrawing | null {
  const [, viewBox = "", content = ""] = ROOT_PATTERN.exec(markup) ?? [];
  const [, top = 0, width = 0, height = 0] = viewBox.split(" ").map(toEm);
  if (width <= 0 || width > MAX_WIDTH_EM || height > MAX_HEIGHT_EM) {
    return null;
  }
  const portableContent = content
    .replace(TABLE_RULE_PATTERN, ' stroke-width="60" fill="none"')
    .replace(BROWSER_ATTRIBUTE_PATTERN, "")
    .replace(NESTED_SVG_PATTERN, (_match, attributes, children) =>
      buildClippedGroup(attributes, children),
    );
  return { svg: `<svg viewBox="${viewBox}">${portableContent}</svg>`, width, height, ascent: -top };
}

/** MathJax clips a stretched glyph with a nested `svg`, which native views do not position. */
function buildClippedGroup(attributes: string, children: string): string {
  const viewBox = readAttribute(attributes, "viewBox");
  const [left, top, width, height] = viewBox.split(" ");
  const offsetX = Number(readAttribute(attributes, "x")) - Number(left);
  const offsetY = Number(readAttribute(attributes, "y")) - Number(top);
  const clipId = `clip_${viewBox.replaceAll(" ", "_")}`;
  const rectangle = `<rect x="${left}" y="${top}" width="${width}" height="${height}"/>`;
  return (
    `<g transform="translate(${offsetX},${offsetY})">` +
    `<defs><clipPath id="${clipId}">${rectangle}</clipPath></defs>` +
    `<g clip-path="url(#${clipId})">${children}</g></g>`
  );
}

function readAttribute(attributes: string, name: string): string {
  return new RegExp(` ${name}="([^"]*)"`).exec(attributes)?.[1] ?? "";
}

function toEm(length: string): number {
  return Number(length) / UNITS_PER_EM;
}

export interface CodeSpan {
  kind: "plain" | "comment" | "string" | "keyword" | "number";
  text: string;
}

// One list serves the languages of introductory courses, in place of a grammar for each.
const KEYWORDS = new Set(
  `and as async await bool boolean break case catch char class const continue def do double elif
  else enum except export extends False false finally float fn for from func function if import in
  int interface is lambda let long new None not null or pass private public raise return static
  struct switch throw True true try var void while with yield
  AND AS BY FROM GROUP JOIN ON OR ORDER SELECT WHERE`.split(/\s+/),
);
const PLAIN_LANGUAGES = new Set(["", "text", "plaintext", "output"]);
const HASH_COMMENT_LANGUAGES = new Set(["python", "py", "r", "ruby", "bash", "sh", "yaml"]);

const STRING = String.raw`"(?:\\.|[^"\\\n])*"|'(?:\\.|[^'\\\n])*'`;
const NUMBER = String.raw`\d[\w.]*`;
const HASH_COMMENT_LEXER = buildLexer("#.*");
const SLASH_COMMENT_LEXER = buildLexer(String.raw`//.*|/\*[^]*?\*/`);

/** Splits `code` into spans whose texts concatenate to `code`. */
export function highlightCode(code: string, language: string): CodeSpan[] {
  if (PLAIN_LANGUAGES.has(language)) {
    return [{ kind: "plain", text: code }];
  }
  const lexer = HASH_COMMENT_LANGUAGES.has(language) ? HASH_COMMENT_LEXER : SLASH_COMMENT_LEXER;
  const spans: CodeSpan[] = [];
  for (const match of code.matchAll(lexer)) {
    const kind = classifyMatch(match);
    const lastSpan = spans.at(-1);
    if (lastSpan?.kind === kind) {
      lastSpan.text += match[0];
    } else {
      spans.push({ kind, text: match[0] });
    }
  }
  return spans;
}

function buildLexer(comment: string): RegExp {
  return new RegExp(String.raw`(${comment})|(${STRING})|(${NUMBER})|\w+|[^]`, "g");
}

function classifyMatch([text, comment, string, number]: RegExpMatchArray): CodeSpan["kind"] {
  if (comment) {
    return "comment";
  }
  if (string) {
    return "string";
  }
  if (number) {
    return "number";
  }
  return KEYWORDS.has(text) ? "keyword" : "plain";
}

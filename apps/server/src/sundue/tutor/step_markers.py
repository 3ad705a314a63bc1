"""Recognises the ways in which a model marks the steps of a reply."""

import re

FALLBACK_QUESTION = "What do you get when you try this step?"
# Each key is a language's word for "step", as in "Paso 2".
QUESTIONS_BY_STEP_WORD = {
    "step": FALLBACK_QUESTION,
    "paso": "¿Qué obtienes al hacer este paso?",
    "étape": "Qu'obtiens-tu à cette étape ?",
    "schritt": "Was erhältst du bei diesem Schritt?",
    "шаг": "Что получается на этом шаге?",
    "步骤": "这一步你得到了什么\uff1f",
    "第": "这一步你得到了什么\uff1f",
    "ステップ": "このステップで何が得られますか\uff1f",
    # Italian and Portuguese share this word, so it does not identify the language.
    "passo": FALLBACK_QUESTION,
}
ENGLISH_NUMERALS = ["one", "two", "three", "four", "five", "six", "seven", "eight", "nine"]
CHINESE_NUMERALS = "一二三四五六七八九"
BLOCK_DELIMITERS = {"```": "```", "~~~": "~~~", "$$": "$$", "\\[": "\\]"}

EMOJI = r"\u2600-\u27bf\ufe0f\U0001f300-\U0001faff"
OPENING_MARKUP = rf"[#>*_(\s{EMOJI}-]*"
CLOSING_MARKUP = r"[*_)\"'\u201d]*"
STEP_WORD = "|".join(QUESTIONS_BY_STEP_WORD)
STEP_NUMBER = rf"(?a:(?:\d{{1,3}}|{'|'.join(ENGLISH_NUMERALS)})\b)|[{CHINESE_NUMERALS}]"
# "第" begins every Chinese ordinal, and only one that ends with "步" is a step.
OTHER_ORDINAL = r"第(?!\s*\w{1,3}\s*步)"
# "Step 1 is right" refers to a step and does not open one.
STEP_VERDICT = r" (?:is|was|looks|done|complete)\b"
QUESTION_WORD = r"(?:what|which|how|why|where|who|can|could|do|does)\b"
LATER_ORDINAL = r"(?:second|third)(?:ly| step)?[*_]*[,:]"
# "Next to" is a position, and "Then $y = 2$" is a consequence.
SEQUENCE_WORD = r"(?:next(?! to\b)|then(?! \$| \\\()|after that|finally|lastly)\b"

STEP_LABEL_PATTERN = re.compile(
    rf"{OPENING_MARKUP}(?!{OTHER_ORDINAL})(?P<word>{STEP_WORD})\s*(?P<number>{STEP_NUMBER})"
    rf"(?!{STEP_VERDICT})",
    re.IGNORECASE,
)
LIST_NUMBER_PATTERN = re.compile(rf"{OPENING_MARKUP}\d{{1,2}}(?:[.)][*_]* |\u3001|\ufe0f\u20e3)")
BULLET_OR_HEADING_PATTERN = re.compile(r"(?:[-*+\u2022]|#+)(?= )|\*\*(?=[^*?\n]+\*\*:?\s*\n)")
FIRST_WORD_PATTERN = re.compile(rf"{OPENING_MARKUP}first(?:ly)?\b", re.IGNORECASE)
SEQUENCE_WORD_PATTERN = re.compile(
    rf"{OPENING_MARKUP}(?:{LATER_ORDINAL}|{SEQUENCE_WORD})(?!,? {QUESTION_WORD})", re.IGNORECASE
)
SENTENCE_GAP_PATTERN = re.compile(
    rf"(?:[.!?:]{CLOSING_MARKUP}|\S(?=[^\S\n]*\n))\s+|[\u3002\uff01\uff1f]\s*"
)
# An exclamation is praise, not an instruction. The lookbehind skips the full stop of "Step 1."
INSTRUCTION_END_PATTERN = re.compile(rf"(?:(?<!Step \d)[.?]|\$\$(?=\n\n)){CLOSING_MARKUP}\s")
FINAL_QUESTION_PATTERN = re.compile(rf"[?\uff1f\u061f]{CLOSING_MARKUP}[\s{EMOJI}]*$")
DELIMITER_OR_CODE_SPAN_PATTERN = re.compile(r"```|~~~|\$\$|\\[\[\]]|`[^`\n]+`")


def parse_step_number(label: re.Match[str]) -> int:
    """Return the number of `label`, which is a match of STEP_LABEL_PATTERN."""
    numeral = label["number"].lower()
    if numeral.isdecimal():
        return int(numeral)
    numerals = ENGLISH_NUMERALS if numeral.isascii() else CHINESE_NUMERALS
    return numerals.index(numeral) + 1


def find_last_step_number(reply: str) -> int:
    return max(map(parse_step_number, STEP_LABEL_PATTERN.finditer(reply)), default=1)


def choose_closing_question(step: str) -> str:
    """Return a question in the language of the label of `step`, or in English if it has none."""
    label = STEP_LABEL_PATTERN.search(step)
    step_word = label["word"].lower() if label else ""
    return QUESTIONS_BY_STEP_WORD.get(step_word, FALLBACK_QUESTION)


def find_missing_delimiter(text: str) -> str | None:
    """Return the closing delimiter of the code block or formula in which `text` ends, if any."""
    missing_delimiter = None
    for token in DELIMITER_OR_CODE_SPAN_PATTERN.findall(text):
        if missing_delimiter is None:
            missing_delimiter = BLOCK_DELIMITERS.get(token)
        elif token == missing_delimiter:
            missing_delimiter = None
    return missing_delimiter

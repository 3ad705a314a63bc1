"""Chooses the scripted reply to a conversation."""

import re
from collections.abc import Sequence
from fractions import Fraction
from pathlib import Path

from sundue.integrations.chat_model import ChatMessage
from sundue.tutor.prompt import STEP_MODE_INSTRUCTIONS

REPLIES_DIRECTORY = Path(__file__).parent / "replies"

LINEAR_EQUATION_PATTERN = re.compile(
    r"\b(?P<coefficient>[1-9]\d{0,5})x\s*(?P<sign>[+-])\s*(?P<constant>\d{1,6})"
    r"\s*=\s*(?P<total>-?\d{1,6})\b"
)
TOPIC_PATTERNS = {
    "code": re.compile(r"\b(?:code|python|linked list|bug)", re.IGNORECASE),
    "plan": re.compile(r"\b(?:plan|study|revis|exam\b)", re.IGNORECASE),
    "concept": re.compile(r"\b(?:explain|concept|derivative)", re.IGNORECASE),
}


def choose_reply(messages: Sequence[ChatMessage]) -> str:
    questions = [message.text for message in messages if message.role == "user"]
    is_step_mode = STEP_MODE_INSTRUCTIONS in messages[0].text
    return build_reply(questions, is_step_mode=is_step_mode)


def build_reply(questions: Sequence[str], *, is_step_mode: bool) -> str:
    """Return the reply to the last of a student's `questions`."""
    if is_step_mode:
        for step_index, question in enumerate(reversed(questions)):
            steps = _solve_linear_equation(question)
            if step_index < len(steps):
                return steps[step_index]
        return f"### Step 1\n\n{_read_reply('start')}"

    if steps := _solve_linear_equation(questions[-1]):
        return "\n\n".join(steps)
    topics = [name for name, pattern in TOPIC_PATTERNS.items() if pattern.search(questions[-1])]
    return _read_reply(topics[0] if topics else "start")


def _read_reply(name: str) -> str:
    return (REPLIES_DIRECTORY / f"{name}.md").read_text(encoding="utf-8").strip()


def _solve_linear_equation(text: str) -> list[str]:
    """Return the steps that solve an equation such as `2x + 3 = 11` in `text`, if it has one."""
    equation = LINEAR_EQUATION_PATTERN.search(text)
    if equation is None:
        return []
    coefficient, sign, constant, total = equation.groups()
    inverse = f"- {constant}" if sign == "+" else f"+ {constant}"
    action = f"Take {constant} away from" if sign == "+" else f"Add {constant} to"
    remainder = int(total) - int(sign + constant)
    solution = Fraction(remainder, int(coefficient))
    return [
        f"### Step 1\n\nGet the term with $x$ on its own. {action} both sides:\n\n"
        f"$${coefficient}x {sign} {constant} {inverse} = {total} {inverse}$$\n\n"
        "What does each side become?",
        f"### Step 2\n\nThat leaves ${coefficient}x = {remainder}$. Now $x$ is multiplied by "
        f"{coefficient}, so we need to undo that.\n\nWhat can you do to both sides?",
        f"### Step 3\n\nDividing both sides by {coefficient} leaves $x$ on its own:\n\n"
        f"$$x = \\frac{{{remainder}}}{{{coefficient}}} = {solution}$$\n\n"
        f"Does ${coefficient}({solution}) {sign} {constant}$ give {total}?",
    ]

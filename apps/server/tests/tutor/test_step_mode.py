from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sundue.tutor.step_markers import FALLBACK_QUESTION
from sundue.tutor.step_mode import MAX_STEP_LENGTH, StepLimiter

PREVIOUS_REPLY = "### Step 1\n\nSubtract 3. What is left?"

# Each value is a solution's first step, and the rest that must be withheld.
SOLUTIONS = {
    "labels": ("Step 1: Subtract 3.", "\n\nStep 2: Divide by 2.\n\nStep 3: x = 4."),
    "labels in one line": ("Step 1: Subtract 3.", " Step 2: Divide by 2. Step 3: x = 4."),
    "bold labels": ("Sure!\n\n**Step 1.** Subtract 3", "\n**Step 2.** Divide\n**Step 3.** Check"),
    "labels in words": ("Step one: subtract 3.", " Step two: divide. Step three: check."),
    "labelled headings": ("### Step 1\n\n$$2x = 8$$", "\n\n### Step 2\n\n$$x = 4$$\n\n### Step 3"),
    "headings": ("## Subtract\n\n2x = 8", "\n\n## Divide\n\nx = 4\n\n## Check"),
    "numbered list": ("Here is how:\n\n1. Subtract 3", "\n2. Divide by 2\n3. Check"),
    "numbers in one line": ("1) Subtract 3.", " 2) Divide by 2. 3) Check."),
    "list of ones": ("1. Subtract 3", "\n1. Divide by 2\n1. Check"),
    "list under one label": ("### Step 1\n1. Subtract 3", "\n2. Divide by 2\n3. Check"),
    "bullets": ("- Subtract 3", "\r\n- Divide by 2\r\n- Check"),
    "ordinals": ("First, subtract 3.", " Second, divide by 2. Third, check."),
    "sequence words": ("Subtract 3 from both sides.", " Then divide by 2. Finally, check."),
    "unlabelled first step": ("Subtract 3.", "\n\nStep 2: Divide.\n\nStep 3: Is x = 4 right?"),
    "bold headings": ("**Subtract 3 from both sides**\n2x = 8", "\n\n**Divide by 2**\nx = 4"),
    "bold ordinals": ("**First**, subtract 3.", "\n\n**Second**, divide by 2."),
    "labels after emoji": ("### ✅ Step 1\nSubtract 3.", "\n\n### 🔹 Step 2\nDivide by 2."),
    "keycap numbers": ("1️⃣ Subtract 3", "\n2️⃣ Divide by 2"),
    "nested bullets": ("1. Subtract 3:\n   - Left: 2x\n   - Right: 8", "\n2. Divide by 2"),
    "question in the middle": ("Step 1: What undoes +3? Subtraction does.", " Step 2: Divide."),
    "label in code": ("Step 1: Run it.\n```py\n# Step 2\n```", "\n\nStep 2: Fix it."),
    "dollar signs in code span": ("Step 1: Print `$$`.", "\n\nStep 2: Run it."),
}

TRANSLATED_SOLUTIONS = {
    "Spanish": ("**Paso 1:** Resta 3. ¿Qué queda?", "\n\n**Paso 2:** Divide entre 2."),
    "French": ("Étape 1 : Retire 3. Que reste-t-il ?", "\n\nÉtape 2 : Divise par 2."),
    "German": ("Schritt 1: Ziehe 3 ab. Was bleibt?", " Schritt 2: Teile durch 2."),
    "Chinese": ("第一步 减去3。第二项是什么\uff1f", "第二步 除以2。"),
    "Japanese": ("ステップ1 3を引くと\uff1f", "\nステップ2では2で割ります。"),
}

SINGLE_STEPS = {
    "plain": "Subtract 3 from both sides. What is left?",
    "bold question": "### Step 1\n\nSubtract 3.\n\n**What is left?**",
    "question after then": "Step 1: Subtract 3. Then what is left?",
    "decimal at line start": "Subtract it:\n2.5 is on both sides. What is left?",
    "mention of a step": "Step 1: Subtract 3 before step 2 begins. What is left?",
    "second as adjective": "Step 1: Differentiate. Second derivatives come later. What is f'?",
    "markers in code": "Step 1: Read it.\n```\n# Step 2\n- a\n- b\n```\nWhat does it print?",
    "markers in formula": "Step 1: Subtract.\n$$\n- 3\n- 3\n$$\nWhat is left?",
    "full-width question mark": "两边减去 3。剩下什么\uff1f",
    "markers in tilde fence": "Step 1: Read it.\n~~~\n# Step 2\n~~~\nWhat does it print?",
    "given values as bullets": "### Step 1\n\nWe have:\n- $a = 1$\n- $b = 5$\n\nWhat is $c$?",
    "subheadings": "### Step 1\n\n**Idea**\nUndo the sum.\n\n**Your turn**\nWhat is left?",
    "bold heading and question": "**Subtract 3**\n\nDo it on both sides.\n\n**What is left?**",
    "then as consequence": "### Step 1\n\nLet $u = x^2$. Then $du = 2x\\,dx$. What is left?",
    "next as position": "### Step 1\n\nLook at $2x$. Next to it is a 3. What removes it?",
    "emoji after question": "Subtract 3. What is left? 😊",
}


def limit_reply(chunks, previous_reply=None):
    limiter = StepLimiter(previous_reply)
    return "".join(map(limiter.feed_chunk, chunks)) + limiter.finish_step()


def collect_outputs(text, previous_reply=None):
    """Return the distinct outputs for every split into two chunks, and into single characters."""
    splits = [list(text), *([text[:index], text[index:]] for index in range(len(text)))]
    return {limit_reply(chunks, previous_reply) for chunks in splits}


@pytest.mark.parametrize(("first_step", "rest"), SOLUTIONS.values(), ids=list(SOLUTIONS))
def test_whole_solution_yields_first_step_and_question(first_step, rest):
    assert collect_outputs(first_step + rest) == {f"{first_step}\n\n{FALLBACK_QUESTION}"}


@pytest.mark.parametrize("step", SINGLE_STEPS.values(), ids=list(SINGLE_STEPS))
def test_single_step_with_question_is_unchanged(step):
    assert collect_outputs(f"{step}\n") == {step}


@pytest.mark.parametrize(
    ("first_step", "rest"), TRANSLATED_SOLUTIONS.values(), ids=list(TRANSLATED_SOLUTIONS)
)
def test_translated_label_starts_second_step(first_step, rest):
    assert collect_outputs(first_step + rest) == {first_step}


def test_appended_question_has_language_of_label():
    reply = limit_reply(["Paso 1: Resta 3."])

    assert reply == "Paso 1: Resta 3.\n\n¿Qué obtienes al hacer este paso?"


def test_first_step_keeps_its_own_question():
    step = "Step 1: Subtract 3. What is left?"

    assert collect_outputs(f"{step}\n\nStep 2: Divide by 2.") == {step}


def test_reply_without_question_gets_one():
    assert collect_outputs("Subtract 3.") == {f"Subtract 3.\n\n{FALLBACK_QUESTION}"}


@pytest.mark.parametrize(
    "step",
    [
        "That is right, well done!\n\nStep 2: Divide by 2. What is x?",
        "That is right. Next, divide by 2. What is x?",
        "Exactly! You got 2x = 8. Next, divide by 2. What is x?",
        "Step 1 done!\n\n### Step 2\n\nDivide by 2. What is x?",
        "Yes! You did two steps at once.\n\n### Step 3\n\nSubstitute 4. What do you get?",
        "Step 1 is right.\n\nStep 2: Divide by 2. What is x?",
        "### Step 2\n\nThat is right. Next, divide by 2. What is x?",
    ],
)
def test_feedback_on_previous_answer_is_not_a_step(step):
    assert collect_outputs(f"{step}\n\nFinally, check it.", PREVIOUS_REPLY) == {step}


def test_unclosed_code_block_is_closed_before_question():
    assert collect_outputs("Try:\n```\nx = 8") == {f"Try:\n```\nx = 8\n```\n\n{FALLBACK_QUESTION}"}


def test_unmarked_reply_ends_after_maximum_length():
    sentence = "This goes on and on. "
    sentence_count = MAX_STEP_LENGTH // len(sentence) + 1

    reply = limit_reply([sentence] * 200)

    assert reply == f"{(sentence * sentence_count).strip()}\n\n{FALLBACK_QUESTION}"


def test_first_chunk_is_released_at_once():
    assert StepLimiter(None).feed_chunk("Sub") == "Sub"


def test_blank_reply_stays_empty():
    assert limit_reply([" ", "\n"]) == ""


@given(
    parts=st.lists(
        st.sampled_from(
            [
                "Step 1",
                "Step 2",
                "2. ",
                "- ",
                "Then ",
                "add",
                ". ",
                "?",
                "\n",
                " ",
                "$$",
                "```",
                "**",
                "`",
                "。",
            ]
        ),
        max_size=40,
    ),
    split_indexes=st.sets(st.integers(0, 150)),
)
def test_output_does_not_depend_on_chunk_boundaries(parts, split_indexes):
    text = "".join(parts)
    chunks = [text[start:end] for start, end in pairwise([0, *sorted(split_indexes), None])]

    assert limit_reply(chunks) == limit_reply([text])

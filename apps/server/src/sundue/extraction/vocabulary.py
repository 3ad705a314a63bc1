"""The words with which syllabi name coursework and say when it is due."""

import re

EXAM_NOUN = (
    r"exam(?:ination)?s?|(?:mid|end)[- ]?(?:term|sem)s?|prelims?|tests?|practicals?|practicum"
)
QUIZ_NOUN = r"quiz(?:z?es)?|[it]rats?"
PROJECT_NOUN = (
    r"projects?|proj|prj|proposals?|prospectus|presentations?|portfolios?|posters?|thesis"
    r"|milestones?|drafts?|outlines?|bibliograph(?:y|ies)|pitch(?:es)?|slides|abstracts?"
    r"|checkpoints?|deliverables?|demos?|prototypes?|capstone|speech(?:es)?|talks?"
)
HOMEWORK_NOUN = (
    r"home ?works?|hws?|hm?wk|assignments?|assign|asst|(?:problem|p)[- ]?sets?|ps|essays?|papers?"
    r"|reflections?|responses?|journals?|exercises?|worksheets?|labs?|reports?|posts?|memos?"
    r"|summar(?:y|ies)|case stud(?:y|ies)|critiques?|write[- ]?ups?|entry|entries|prompts?"
    r"|analys[ie]s|notebooks?|blogs?|briefs?|annotations?|assessments?|checks?|check-?ins?"
    r"|(?:literature|lit|book|article|film|peer) reviews?|discussion (?:boards?|questions?|forums?)"
    r"|(?:program|discussion|activity|task|challenge|case)(?= ?#?\d)"
)
FORM_NOUN = r"surveys?|evaluations?|forms?|agreements?|contracts?|logs?|questionnaires?|training"
CODE = r"(?-i:[AHP]|[A-Z]A|MP)(?=\d\d?\b(?!\.\d))"
NOUN = (
    rf"\b(?:(?:{EXAM_NOUN}|{QUIZ_NOUN}|{PROJECT_NOUN}|{HOMEWORK_NOUN}|{FORM_NOUN})(?![a-z])|{CODE})"
)
NUMBER_WORDS = "one two three four five six seven eight nine ten".split()  # noqa: SIM905
ORDINAL_WORDS = "first second third fourth fifth sixth seventh eighth ninth tenth".split()  # noqa: SIM905
ROMAN_NUMERALS = "i ii iii iv v vi vii viii ix x".split()  # noqa: SIM905
ITEM_NUMBER = (
    r"(?:[ -]?(?:# ?|no\. ?)?\d\d?(?:\.\d\d?)?[a-d]?"
    rf"| #?(?:{'|'.join(ROMAN_NUMERALS + NUMBER_WORDS)}|(?-i:[A-F])))(?![\w'\u2019])"
)

DUE_WORD = r"\b(?:due(?! to (?:the|a|an|covid|illness|weather)\b| process| diligence)|deadlines?)\b"
SUBMIT_VERB = (
    r"\b(?:submit(?:ted)?|(?:turn|hand)(?:ed)?[- ]in|upload(?:ed)?|closes|submission(?= of| *$))\b"
)
DUE_CUE = rf"(?:{DUE_WORD}|{SUBMIT_VERB})"
RELEASE_CUE = (
    r"\b(?:assigned|released?|(?<!-)out(?![- ]of)|posted|opens|open(?![- ](?:book|note))|available"
    r"|distributed|announced|issued|introduced|begins|starts|launch(?:es)?|handouts?|returned"
    r"|solutions?|grades|results|(?:handed|given) back|cancell?ed)\b"
)

NOUN_PATTERN = re.compile(NOUN, re.IGNORECASE)
NUMBERED_NOUN_PATTERN = re.compile(rf"{NOUN}(?: set)?{ITEM_NUMBER}", re.IGNORECASE)
DUE_CUE_PATTERN = re.compile(DUE_CUE, re.IGNORECASE)
RELEASE_CUE_PATTERN = re.compile(RELEASE_CUE, re.IGNORECASE)
IN_CLASS_PATTERN = re.compile(
    r"\b(?:in[- ]|during (?:the |our |regular )*(?:\W+ )?|(?:beginning|start) of (?:the |each )?"
    r"|before )(?:class|lecture)\b",
    re.IGNORECASE,
)
UNDECIDED_PATTERN = re.compile(
    r"\b(?:tb[adc]|to be (?:announced|determined|scheduled|confirmed|arranged)|registrar"
    r"|exam(?:ination)? (?:period|week)|finals week)\b",
    re.IGNORECASE,
)
ADMINISTRATION_PATTERN = re.compile(
    r"\b(?:(?:add|drop)\b(?! ?box)|withdraw|tuition|refund|regist(?:er\b|ration)|enrol|fees?\b"
    r"|grades\b|census|accommodation|incomplete|graduation|regrade|office hours|make-? ?up"
    r"|pass/|audit\b|conflict\w* (?:exam|request)|deferred|supplementa)",
    re.IGNORECASE,
)
PLURAL_ENDING_PATTERN = re.compile(
    r"(?<=z)zes$|(?<=ch)es$|ies$|(?<=[a-z]{2}[^\Wsiu])s$", re.IGNORECASE
)


def is_plural(title: str) -> bool:
    return PLURAL_ENDING_PATTERN.search(title) is not None


def convert_to_singular(title: str) -> str:
    singular_endings = {"ies": "y", "IES": "Y"}
    return PLURAL_ENDING_PATTERN.sub(lambda ending: singular_endings.get(ending[0], ""), title)

"""The words with which syllabi name coursework and say when it is due."""

import re

EXAM_NOUN = (
    r"exam(?:ination)?s?|(?:mid|end)[- ]?(?:term|sem)s?|prelims?|tests?|practicals?|practicum"
)
QUIZ_NOUN = r"quiz(?:z?es)?|[it]rats?|^r?q(?=\d\d?$)"
PROJECT_NOUN = (
    r"projects?|proj|prj|proposals?|prospectus|presentations?|portfolios?|posters?|thesis"
    r"|milestones?|drafts?|outlines?|bibliograph(?:y|ies)|pitch(?:es)?|(?<!lecture )slides"
    r"|abstracts?|checkpoints?|deliverables?|demos?|prototypes?|capstone|speech(?:es)?|talks?"
    r"|final (?:version|copy)|(?<=[,;] )(?:final|revision)(?= due)"
)
PROBLEM_NOUN = (
    r"home ?works?|hws?|hm?wk|assignments?|ass[nt]|(?:problem|p)[- ]?sets?|ps|exercises?"
    r"|worksheets?|labs?|notebooks?|assessments?|check-?ins?|checks?|(?:practice|\d) problems"
    r"|coursework(?= ?\d)|web ?(?:work|assign)s?"
)
REVIEW_GENRE = "literature|lit|book|article|film|peer|critical|paper"
WRITING_NOUN = (
    r"essays?|papers?|reflections?|responses?|journals?|reports?|(?<!to )posts?(?!-| an? )|memos?"
    r"|summar(?:y|ies)|case stud(?:y|ies)|critiques?|write[- ]?ups?|entry|entries|prompts?"
    r"|analys[ie]s|blogs?|annotations?|pr[eé]cis|commentar(?:y|ies)|op-eds?"
)
# These words name coursework only with a modifier or a number.
QUALIFIED_NOUN = (
    rf"(?:{REVIEW_GENRE}) reviews?|(?:case|policy|research) briefs?|final article"
    r"|(?:topic|thesis|problem|personal|artist) statements?|concept maps?"
    r"|(?:lesson|business|marketing|unit|research) plans?"
    r"|(?:discussion|reading|study|research) (?:boards?|questions?|forums?)"
    r"|(?:program|discussion|activity|task|challenge|case|brief|assign)(?=\.? ?#?\d)"
)
HOMEWORK_NOUN = f"{PROBLEM_NOUN}|{WRITING_NOUN}|{QUALIFIED_NOUN}"
FORM_NOUN = r"surveys?|evaluations?|forms?|agreements?|contracts?|logs?|questionnaires?|training"
CODE = r"(?:[ah]|(?-i:P)|[a-z]a|mp)(?=\d\d?\b(?!\.\d))"
WORD_NOUN = "|".join((EXAM_NOUN, QUIZ_NOUN, PROJECT_NOUN, HOMEWORK_NOUN, FORM_NOUN))
NOUN = rf"\b(?=\w)(?:(?:{WORD_NOUN})(?![a-z])|{CODE})"
# In a schedule, these usually name a topic, a class activity or its material.
CLASS_ACTIVITY_NOUN = (
    r"\b(?:lab(?!s? ?#?\w* ?(?:report|write))|discussion(?! post| board)|activity|case(?: study)?"
    r"|exercise|practical|practicum|talk|demo|worksheet|analysis|assessment|evaluation|survey|form"
    r"|training|thesis|contract|summary|entry|slide|notebook)s?(?![a-z])"
)

NUMBER_WORD = "one|two|three|four|five|six|seven|eight|nine|ten"
ORDINAL_WORD = "first|second|third|fourth|fifth|sixth|seventh|eighth|ninth|tenth"
ROMAN_NUMERAL = "i|ii|iii|iv|v|vi|vii|viii|ix|x"
ITEM_NUMBER = (
    r"(?:[ -]?(?:# ?|no\. ?)?\d\d?(?:\.\d\d?)?[a-d]?"
    rf"| #?(?:{ROMAN_NUMERAL}|{NUMBER_WORD}|(?-i:[A-F])))(?![\w'\u2019])"
)
NUMBERED_NOUN = rf"{NOUN}(?: set)?{ITEM_NUMBER}"

RECIPIENT = r"(?:the |your )?(?:me|instructor|partner|peer|ta|canvas)\b"
DUE_WORD = rf"\b(?:due(?! to (?!{RECIPIENT})| process| diligence)|deadlines?)\b"
SUBMIT_VERB = r"\b(?:submit|(?:turn|hand)[- ]in|upload|submission of)\b"
SUBMITTED = (
    r"\b(?:submitted|(?:turned|handed)[- ]in|uploaded|collected|closes"
    r"|(?:submission|(?<=\d )in)\W*$)"
)
DUE_CUE = rf"(?:{DUE_WORD}|{SUBMIT_VERB}|{SUBMITTED})"
HANDED_OUT = (
    r"assigned|released?|(?<!-)out(?![- ]of)|posted|distributed|circulated|announced|issued"
    r"|introduced|handouts?|receive|given\W*$"
)
OPENED = r"opens|(?<!- )open(?![- ](?:book|note))|available|begins|starts|launch(?:es)?"
HANDED_BACK = r"returned|(?:handed|given) back|grades|(?:solutions?|results)\W*$|cancell?ed"
RELEASE_CUE = rf"\b(?:{HANDED_OUT}|{OPENED}|{HANDED_BACK})(?!\w)"
TIME_ZONE = r"[ecmp][sd]?t|(?:a[ecw]|nz)[sd]t|bst|gmt|utc"
FINITE_VERB = (
    r"\b(?:will|must|should|shall|can|may|have|has|you|we|is|are|was|were"
    r"|students(?= (?:submit|write|take)))\b"
)

NOUN_PATTERN = re.compile(NOUN, re.IGNORECASE)
NUMBERED_NOUN_PATTERN = re.compile(NUMBERED_NOUN, re.IGNORECASE)
DUE_CUE_PATTERN = re.compile(DUE_CUE, re.IGNORECASE)
RELEASE_CUE_PATTERN = re.compile(RELEASE_CUE, re.IGNORECASE)
FINITE_VERB_PATTERN = re.compile(FINITE_VERB, re.IGNORECASE)
UNDECIDED_PATTERN = re.compile(
    r"\b(?:(?<!location )(?<!room )(?<!place )(?<!time )tb[adc]|registrar|finals week"
    r"|to be (?:announced|determined|decided|scheduled|confirmed|arranged)"
    r"|exam(?:ination)?s? (?:period|week))\b",
    re.IGNORECASE,
)
ADMINISTRATION_PATTERN = re.compile(
    r"\b(?:(?:add|drop)\b(?! ?box)|withdraw|tuition|refund|regist(?:er\b|ration)|enrol|fees?\b"
    r"|grades\b|census date|accommodation|incomplete|graduation|regrade|office hours|make-? ?up"
    r"|pass/|conflict\w* (?:exam|request)|deferred|supplementa|re-?sit\b|exam board|payment"
    r"|financial aid|apply for|grading option|s/u\b|p/n?[fp]\b)",
    re.IGNORECASE,
)
COUNT_PATTERN = re.compile(rf"^(?:\d\d?|{NUMBER_WORD})\)? (?=\D)", re.IGNORECASE)
PLURAL_ENDING_PATTERN = re.compile(
    r"(?<=z)zes$|(?<=ch)es$|ies$|(?<=[a-z]{2}[^\Wsiu])s$", re.IGNORECASE
)


def is_plural(title: str) -> bool:
    return PLURAL_ENDING_PATTERN.search(title) is not None


def convert_to_singular(title: str) -> str:
    singular_endings = {"ies": "y", "IES": "Y"}
    return PLURAL_ENDING_PATTERN.sub(lambda ending: singular_endings.get(ending[0], ""), title)

"""Regular expressions for the ways in which syllabi write a date."""

import re

from sundue.extraction.weekdays import ANY_NAME

MONTH = (
    r"(?:jan(?:uary)?|feb(?:r?uary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])"
)
WEEKDAY = rf"(?:{ANY_NAME})(?![a-z])"
WEEKDAY_CODE = r"(?:mo?|tu?|we?|th|r|fr?|sa|su)(?![a-z])"
DASH = r"[-\u2012-\u2015\u2212]"
DAY = r"(?:3[01]|[12]\d|0?[1-9])(?!\d)"
ORDINAL_SUFFIX = r"(?: ?(?:st|nd|rd)\b|th\b|(?-i: th\b))?"
LONG_YEAR = r"(?:1[5-9]|20)\d\d(?!:?\d)"
YEAR = rf"(?:{LONG_YEAR}|\d\d(?!:?\d))"
NUMBER_START = r"(?<![\d$#§/])(?<!\d[.:])"
NOT_A_QUANTITY = (
    r"(?![:.]\d| ?%| ?[ap]\.?m\b| ?(?:points|pts|pages?|words|minutes?|questions|noon|midnight)\b)"
)
NOT_A_FRACTION = (
    r"(?!/?\d|(?:rd|th)s?\b| (?:of|hours?|letter|grade|credits?|page|inch(?:es)?)\b|\")"
)
NOT_AN_ENTRY_NUMBER = r"(?<![a-z])(?<!week )(?<!module )(?<!chapter )"
NOT_A_MODAL_VERB = r"(?!may (?:be|not|have|also|include|only)\b)"
# In "Week 3 Sep 8" the month belongs to the number after it.
NOT_BEFORE_A_DAY = rf"(?!\.? {DAY}{NOT_A_QUANTITY}(?! ?{DASH} ?\d+(?::| ?[ap]m)| {MONTH}))"

MONTH_FIRST = (
    rf"(?<![a-z])(?P<month_a>{MONTH})[.,]?(?:\s|{DASH} ?|/)?(?:the )?"
    rf"(?P<day_a>{DAY}){NOT_A_QUANTITY}{ORDINAL_SUFFIX}(?: ?,? ?(?P<year_a>{LONG_YEAR}))?"
)
DAY_FIRST = (
    rf"{NUMBER_START}{NOT_AN_ENTRY_NUMBER}(?P<day_b>{DAY}){ORDINAL_SUFFIX}"
    rf"(?: of |\.? |{DASH} ?|/)?"
    rf"{NOT_A_MODAL_VERB}(?P<month_b>{MONTH}){NOT_BEFORE_A_DAY}"
    rf"(?:(?:[-/]|\.?,? (?={LONG_YEAR}))(?P<year_b>{YEAR})(?![- ]?{MONTH}))?"
)
ISO_DATE = rf"{NUMBER_START}(?P<year_c>20\d\d)[-/.](?P<month_c>[01]?\d)[-/.](?P<day_c>{DAY})"
NUMERIC_DATE = (
    rf"{NUMBER_START}(?P<month_d>{DAY})(?: ?/ ?|[-.](?=\d\d?[-.]{YEAR}(?![-.]\d)))"
    rf"(?P<day_d>{DAY})(?:(?:/|(?<=[-.]\d)[-.]|(?<=[-.]\d\d)[-.])(?P<year_d>{YEAR}))?"
    rf"{NOT_A_QUANTITY}{NOT_A_FRACTION}"
)
DATE = rf"(?=[\djfmasond])(?:{ISO_DATE}|{MONTH_FIRST}|{DAY_FIRST}|{NUMERIC_DATE})"
RANGE_SEPARATOR = rf"\s?(?:{DASH}{{1,2}}|~|to\b|through\b|thru\b|until\b)\s?"
LIST_SEPARATOR = r" ?(?:,? ?(?:&|and\b)|[,/+]) ?"
WEEKDAY_PREFIX = rf"(?<![\w'\u2019.])(?P<weekday>{WEEKDAY}|{WEEKDAY_CODE})[\s.,:(-]{{0,3}}(?:the )?"
WEEK_LABEL = r"\b(?:week|wk)\.? ?#?(?P<week_number>\d\d?)(?![\d/])"

DIGIT_PATTERN = re.compile(r"\d")
DATE_PATTERN = re.compile(DATE, re.IGNORECASE)
MONTH_PATTERN = re.compile(rf"\b{MONTH}", re.IGNORECASE)
WEEK_LABEL_PATTERN = re.compile(WEEK_LABEL, re.IGNORECASE)
LEADING_DATE_PATTERN = re.compile(
    rf"(?:\d\d?\.? \(|\W{{0,2}})(?:{WEEKDAY_PREFIX})?{DATE}", re.IGNORECASE
)

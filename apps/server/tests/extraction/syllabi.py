"""Writes small syllabi as real PDFs, and runs the extractor on them.

The markup has one block per line: `# heading`, `- list item`, `| table | row |`, `---` for a page
break, or a paragraph. `<br/>` breaks a line and a tab leaves a column-sized gap.
"""

import io
from datetime import date
from itertools import groupby
from zoneinfo import ZoneInfo

from reportlab.lib.pagesizes import letter
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import PageBreak, Paragraph, SimpleDocTemplate, Spacer, Table

from sundue.extraction.pipeline import extract_syllabus

NEW_YORK = ZoneInfo("America/New_York")
UPLOAD_DATE = date(2026, 8, 20)
TITLE_MARKUP = "# GEO 210: Rivers and Coasts\nFall 2026\nInstructor: Dr. Mira Okafor\n"

TEXT_WIDTH = 456
BODY_STYLE = ParagraphStyle("body", fontSize=10, leading=12, spaceAfter=3)
LIST_STYLE = ParagraphStyle("list", BODY_STYLE, leftIndent=18, bulletIndent=6)
HEADING_STYLE = ParagraphStyle("heading", BODY_STYLE, fontName="Helvetica-Bold", spaceBefore=9)
BORDER_COMMANDS = {
    "all": [("GRID", (0, 0), (-1, -1), 0.5, "black")],
    "horizontal": [("LINEBELOW", (0, 0), (-1, -1), 0.5, "black")],
    "none": [],
}


def write_pdf(markup, *, borders="all", vertical_alignment="TOP", **document_options):
    flowables = []
    lines = [line.strip(" ") for line in markup.splitlines()]
    for is_table, group in groupby(lines, key=lambda line: line.startswith("|")):
        if is_table:
            flowables += [_build_table(list(group), borders, vertical_alignment), Spacer(1, 12)]
        else:
            flowables += [_build_block(line) for line in group if line]
    output = io.BytesIO()
    SimpleDocTemplate(output, pagesize=letter, **document_options).build(flowables)
    return output.getvalue()


def extract_pdf(content, *, upload_date=UPLOAD_DATE, time_zone=NEW_YORK, **options):
    return extract_syllabus([content], upload_date=upload_date, time_zone=time_zone, **options)


def extract_assignments(markup, **pdf_options):
    """Return the assignments of a Fall 2026 syllabus whose body is `markup`."""
    return extract_pdf(write_pdf(TITLE_MARKUP + markup, **pdf_options)).assignments


def extract_deadlines(markup, **pdf_options):
    """Return the title and the local "MM-DD" of each assignment, or None if it has no date."""
    return [
        (assignment.title, format_due_at(assignment, "%m-%d"))
        for assignment in extract_assignments(markup, **pdf_options)
    ]


def format_due_at(assignment, date_format):
    return assignment.due_at and assignment.due_at.astimezone(NEW_YORK).strftime(date_format)


def _build_block(line):
    if line == "---":
        return PageBreak()
    if line.startswith("# "):
        return Paragraph(_escape_text(line[2:]), HEADING_STYLE)
    if line.startswith("- "):
        return Paragraph(_escape_text(line[2:]), LIST_STYLE, bulletText="\u2022")
    return Paragraph(_escape_text(line), BODY_STYLE)


def _build_table(lines, borders, vertical_alignment):
    rows = [[text.strip() for text in line[1:-1].split("|")] for line in lines]
    lengths = [
        6 + min(26, max(len(part) for text in column for part in text.split("<br/>")))
        for column in zip(*rows, strict=True)
    ]
    return Table(
        [[Paragraph(_escape_text(text), BODY_STYLE) for text in row] for row in rows],
        colWidths=[TEXT_WIDTH * length / sum(lengths) for length in lengths],
        style=[*BORDER_COMMANDS[borders], ("VALIGN", (0, 0), (-1, -1), vertical_alignment)],
    )


def _escape_text(text):
    return text.replace("&", "&amp;").replace("\t", "&nbsp;" * 8)

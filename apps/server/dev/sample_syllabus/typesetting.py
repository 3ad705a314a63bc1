from collections.abc import Sequence
from io import BytesIO

from reportlab.lib import colors
from reportlab.lib.pagesizes import LETTER
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Paragraph, SimpleDocTemplate, Table

ACCENT_COLOR = colors.HexColor("#1F3A5F")
RULE_COLOR = colors.HexColor("#B8C2CC")
HEADER_FILL_COLOR = colors.HexColor("#E8EDF3")
FOOTER_BASELINE_POINTS = 40

BODY_STYLE = ParagraphStyle("body", fontName="Times-Roman", fontSize=11, leading=15, spaceAfter=6)
TITLE_STYLE = ParagraphStyle(
    "title", fontName="Helvetica-Bold", fontSize=22, leading=30, textColor=ACCENT_COLOR
)
SUBTITLE_STYLE = ParagraphStyle("subtitle", fontName="Helvetica", fontSize=11, spaceAfter=20)
HEADING_STYLE = ParagraphStyle("heading", TITLE_STYLE, fontSize=13, leading=20, spaceBefore=16)
CELL_STYLE = ParagraphStyle("cell", BODY_STYLE, fontSize=10, leading=13)
HEADER_CELL_STYLE = ParagraphStyle("header cell", CELL_STYLE, fontName="Helvetica-Bold")


def build_section(heading: str, *paragraphs: str) -> list[Flowable]:
    return [Paragraph(heading, HEADING_STYLE), *build_paragraphs(*paragraphs)]


def build_paragraphs(*texts: str) -> list[Flowable]:
    return [Paragraph(text, BODY_STYLE) for text in texts]


def build_table(widths_by_header: dict[str, int], rows: Sequence[Sequence[str]]) -> Table:
    header_cells = [Paragraph(header, HEADER_CELL_STYLE) for header in widths_by_header]
    body_cells = [[Paragraph(text, CELL_STYLE) for text in row] for row in rows]
    return Table(
        [header_cells, *body_cells],
        colWidths=list(widths_by_header.values()),
        hAlign="LEFT",
        style=[
            ("GRID", (0, 0), (-1, -1), 0.5, RULE_COLOR),
            ("BACKGROUND", (0, 0), (-1, 0), HEADER_FILL_COLOR),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("TOPPADDING", (0, 0), (-1, -1), 6),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 6),
        ],
    )


def render_pdf(flowables: list[Flowable], *, title: str) -> bytes:
    output = BytesIO()
    document = SimpleDocTemplate(output, pagesize=LETTER, title=title, invariant=True)
    document.build(flowables, onFirstPage=_draw_page_number, onLaterPages=_draw_page_number)
    return output.getvalue()


def _draw_page_number(canvas: Canvas, _document: BaseDocTemplate) -> None:
    canvas.setFont("Helvetica", 9)
    canvas.drawCentredString(LETTER[0] / 2, FOOTER_BASELINE_POINTS, str(canvas.getPageNumber()))

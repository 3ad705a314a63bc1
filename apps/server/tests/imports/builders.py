from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

from reportlab.pdfgen.canvas import Canvas
from sqlalchemy import update

from dev.sample_syllabus.document import build_sample_syllabus
from sundue.imports.models import ImportUpload, SyllabusImport
from tests.builders import DEFAULT_FIELDS

SAMPLE_PDF = build_sample_syllabus(datetime.now(UTC).date())
PDF_HEADER = b"%PDF-1.7\n"
JPEG_HEADER = b"\xff\xd8\xff\xe0"


def build_text_pdf(text, **canvas_options):
    output = BytesIO()
    canvas = Canvas(output, **canvas_options)
    canvas.drawString(72, 720, text)
    canvas.save()
    return output.getvalue()


def upload_files(client, *contents, file_name="syllabus.pdf", **fields):
    parts = [("files", (file_name, content, "application/pdf")) for content in contents]
    return client.post("/imports", files=parts, data=fields)


def create_import(client, content=SAMPLE_PDF, **fields):
    response = upload_files(client, content, **fields)
    assert response.status_code == 201, response.text
    return response.json()


def fetch_import(client, syllabus_import):
    return client.get(f"/imports/{syllabus_import['id']}").json()


def build_save_body(course=None, **items):
    if course:
        return {"courseId": course["id"], **items}
    return {"courseId": str(uuid4()), "newCourse": DEFAULT_FIELDS["courses"], **items}


def save_import(client, syllabus_import, body):
    return client.post(f"/imports/{syllabus_import['id']}/save", json=body)


def backdate_imports(database, age):
    timestamp = datetime.now(UTC) - age
    with database.begin() as session:
        session.execute(
            update(SyllabusImport).values(status_changed_at=timestamp, heartbeat_at=timestamp)
        )
        session.execute(update(ImportUpload).values(created_at=timestamp))

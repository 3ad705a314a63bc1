"""Syllabus imports."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM, JSONB

revision = "0003"
down_revision = "0002"

IMPORT_STATUS = ENUM("queued", "extracting", "ready", "failed", name="importstatus")
IMPORT_FAILURE = ENUM(
    "unreadable file", "no course content found", "timeout after 120 s", name="importfailure"
)
UNREADABLE_CAUSE = ENUM(
    "unsupported_type",
    "encrypted",
    "damaged",
    "too_many_pages",
    "too_many_scanned_pages",
    "too_many_pixels",
    "ocr_unavailable",
    name="unreadablecause",
)


def upgrade() -> None:
    op.create_table(
        "syllabus_imports",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, nullable=False, index=True),
        sa.Column("course_id", sa.Uuid, index=True),
        sa.Column("file_keys", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("file_name", sa.Text, nullable=False),
        sa.Column("mime_type", sa.Text, nullable=False),
        sa.Column("size_bytes", sa.Integer, nullable=False),
        sa.Column("status", IMPORT_STATUS, nullable=False),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_id", sa.Uuid),
        sa.Column("heartbeat_at", sa.DateTime(timezone=True)),
        sa.Column("recovery_count", sa.Integer, nullable=False),
        sa.Column("page_count", sa.Integer),
        sa.Column("completed_page_count", sa.Integer, nullable=False),
        sa.Column("error", IMPORT_FAILURE),
        sa.Column("unreadable_cause", UNREADABLE_CAUSE),
        sa.Column("extracted", JSONB),
        sa.Column("is_saved", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], ondelete="CASCADE"),
        sa.CheckConstraint("(status = 'failed') = (error IS NOT NULL)", "error_matches_status"),
        sa.Index(None, "status", "status_changed_at"),
    )
    op.create_table(
        "import_uploads",
        sa.Column("import_id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, nullable=False, index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )


def downgrade() -> None:
    op.drop_table("import_uploads")
    op.drop_table("syllabus_imports")
    for enum_type in (IMPORT_STATUS, IMPORT_FAILURE, UNREADABLE_CAUSE):
        enum_type.drop(op.get_bind())

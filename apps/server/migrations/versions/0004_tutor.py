"""Tutor conversations, messages and daily quotas."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, _build_foreign_key("users"), nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("course_id", sa.Uuid, _build_foreign_key("courses", "SET NULL"), index=True),
        sa.Column(
            "assignment_id", sa.Uuid, _build_foreign_key("assignments", "SET NULL"), index=True
        ),
        sa.Column("step_mode", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index(None, "user_id", "last_message_at"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, _build_foreign_key("users"), nullable=False, index=True),
        sa.Column("conversation_id", sa.Uuid, _build_foreign_key("conversations"), nullable=False),
        sa.Column("position", sa.Integer, nullable=False),
        sa.Column("role", sa.Enum("user", "assistant", name="messagerole"), nullable=False),
        sa.Column("text", sa.Text, nullable=False),
        sa.Column("image_key", sa.Text),
        sa.Column(
            "status", sa.Enum("sending", "sent", "failed", name="messagestatus"), nullable=False
        ),
        sa.Column("is_interrupted", sa.Boolean, nullable=False),
        sa.Column("attempt_started_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("conversation_id", "position"),
        sa.CheckConstraint(
            "(role = 'user') = (mod(position, 2) = 0)", name="position_matches_role"
        ),
    )
    op.create_table(
        "tutor_quotas",
        sa.Column("user_id", sa.Uuid, _build_foreign_key("users"), primary_key=True),
        sa.Column("message_count", sa.Integer, nullable=False),
        sa.Column("resets_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.execute("DROP TABLE tutor_quotas, messages, conversations")
    op.execute("DROP TYPE messagerole, messagestatus")


def _build_foreign_key(table_name: str, on_delete: str = "CASCADE") -> sa.ForeignKey:
    return sa.ForeignKey(f"{table_name}.id", ondelete=on_delete)

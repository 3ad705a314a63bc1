"""Users, sign-ins, the planner and rewards."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM, JSONB
from sqlalchemy.schema import SchemaItem

revision = "0001"
down_revision = None

ENUM_VALUES = {
    "source": ["manual", "import"],
    "coursecolor": [
        "#24529B",
        "#A82A56",
        "#0A6B58",
        "#8F4E00",
        "#55459F",
        "#066674",
        "#56650E",
        "#3E5463",
    ],
    "classsessionkind": ["lecture", "lab", "discussion", "office_hours"],
    "assignmentkind": ["homework", "quiz", "exam", "project", "other"],
    "assignmentstatus": ["open", "done"],
    "resourcetype": ["courses", "sessions", "assignments", "modules", "resources", "events"],
    "sunsetreason": ["task_done", "early_bonus", "streak", "milestone", "reopen"],
}


def upgrade() -> None:
    for name, values in ENUM_VALUES.items():
        ENUM(*values, name=name).create(op.get_bind())
    _create_user_tables()
    _create_course_tables()
    _create_assignment_and_event_tables()
    _create_reward_tables()


def downgrade() -> None:
    op.execute(
        "DROP TABLE sunset_entries, completions, calendar_events, assignments, resources,"
        " course_modules, class_sessions, courses, tombstones, sign_ins, users"
    )
    for name in ENUM_VALUES:
        ENUM(name=name).drop(op.get_bind())


def _create_user_tables() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, unique=True),
        sa.Column("password_hash", sa.Text),
        sa.Column("display_name", sa.Text, nullable=False),
        sa.Column("school", sa.Text),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("reminder_lead_hours", JSONB, nullable=False),
        sa.Column("push_token", sa.Text),
        sa.Column("sunset_balance", sa.Integer, nullable=False),
        sa.Column("completion_count", sa.Integer, nullable=False),
        sa.Column("streak_days", sa.Integer, nullable=False),
        sa.Column("last_active_date", sa.Date),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True)),
        *_build_revision_columns(),
        sa.CheckConstraint("sunset_balance >= 0", "sunset_balance_range"),
    )
    op.create_table(
        "sign_ins",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, _build_foreign_key("users"), nullable=False, index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "tombstones",
        sa.Column("user_id", sa.Uuid, _build_foreign_key("users"), primary_key=True),
        sa.Column("type", _build_enum("resourcetype"), primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Index(None, "user_id", "revision"),
    )


def _create_course_tables() -> None:
    _create_synced_table(
        "courses",
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("code", sa.Text),
        sa.Column("instructor", sa.Text),
        sa.Column("term", sa.Text),
        sa.Column("color", _build_enum("coursecolor"), nullable=False),
        sa.Column("start_date", sa.Date),
        sa.Column("end_date", sa.Date),
        sa.Column("grading_notes", sa.Text),
        sa.Column("source", _build_enum("source"), nullable=False),
        sa.CheckConstraint("char_length(btrim(name)) BETWEEN 1 AND 80", "name_length"),
        sa.CheckConstraint("end_date >= start_date", "date_order"),
        sa.Index(
            "uq_courses_user_id_lower_name", "user_id", sa.text("lower(btrim(name))"), unique=True
        ),
    )
    _create_course_item_table(
        "class_sessions",
        sa.Column("kind", _build_enum("classsessionkind"), nullable=False),
        sa.Column("weekdays", sa.ARRAY(sa.SmallInteger), nullable=False),
        sa.Column("start_time", sa.Time, nullable=False),
        sa.Column("end_time", sa.Time, nullable=False),
        sa.Column("location", sa.Text),
        sa.Column("start_date", sa.Date, nullable=False),
        sa.Column("end_date", sa.Date, nullable=False),
        sa.Column("interval_weeks", sa.SmallInteger, nullable=False),
        sa.Column("skipped_dates", sa.ARRAY(sa.Date), nullable=False),
        sa.CheckConstraint(
            "cardinality(weekdays) > 0 AND weekdays <@ '{1,2,3,4,5,6,7}'", "weekdays_range"
        ),
        sa.CheckConstraint("end_date >= start_date", "date_order"),
        sa.CheckConstraint("end_time > start_time", "time_order"),
        sa.CheckConstraint("interval_weeks IN (1, 2)", "interval_weeks_range"),
    )
    _create_course_item_table(
        "course_modules",
        sa.Column("position", sa.Integer, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("topics", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("start_date", sa.Date),
        sa.CheckConstraint("title <> ''", "title_length"),
        sa.CheckConstraint("position >= 0", "position_range"),
    )
    _create_course_item_table(
        "resources",
        _build_module_column(),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("url", sa.Text),
        sa.Column("note", sa.Text),
        sa.CheckConstraint("title <> ''", "title_length"),
        sa.CheckConstraint("url ~ '^https?://'", "url_scheme"),
    )


def _create_assignment_and_event_tables() -> None:
    _create_course_item_table(
        "assignments",
        _build_module_column(),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("kind", _build_enum("assignmentkind"), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True)),
        sa.Column("due_at_source", _build_enum("source"), nullable=False),
        sa.Column("schedule_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("weight_pct", sa.Double),
        sa.Column("notes", sa.Text),
        sa.Column("confidence", sa.Double),
        sa.Column("status", _build_enum("assignmentstatus"), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True)),
        sa.Column("sunsets_awarded", sa.Integer, nullable=False),
        sa.CheckConstraint(
            "(status = 'done') = (completed_at IS NOT NULL)", "completed_at_matches_status"
        ),
        sa.CheckConstraint(
            "status = 'done' OR sunsets_awarded = 0", "sunsets_awarded_matches_status"
        ),
        sa.CheckConstraint("char_length(title) BETWEEN 1 AND 120", "title_length"),
        sa.CheckConstraint("confidence BETWEEN 0 AND 1", "confidence_range"),
        sa.CheckConstraint("weight_pct BETWEEN 0 AND 100", "weight_pct_range"),
    )
    _create_synced_table(
        "calendar_events",
        sa.Column("course_id", sa.Uuid, _build_foreign_key("courses"), index=True),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text),
        sa.CheckConstraint("title <> ''", "title_length"),
        sa.CheckConstraint("end_at > start_at", "time_order"),
    )


def _create_reward_tables() -> None:
    op.create_table(
        "completions",
        sa.Column("user_id", sa.Uuid, _build_foreign_key("users"), primary_key=True),
        sa.Column("assignment_id", sa.Uuid, primary_key=True),
        sa.Column("local_date", sa.Date, nullable=False),
    )
    op.create_table(
        "sunset_entries",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, _build_foreign_key("users"), nullable=False),
        sa.Column("amount", sa.Integer, nullable=False),
        sa.Column("reason", _build_enum("sunsetreason"), nullable=False),
        sa.Column("ref_id", sa.Uuid),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("threshold", sa.Integer),
        sa.Column("streak_date", sa.Date),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(reason = 'reopen') = (amount < 0)", "amount_sign"),
        sa.Index(None, "user_id", "revision"),
        sa.Index(
            None, "user_id", "streak_date", postgresql_where=sa.text("streak_date IS NOT NULL")
        ),
        sa.Index(
            "uq_sunset_entries_milestone",
            "user_id",
            "threshold",
            unique=True,
            postgresql_where=sa.text("reason = 'milestone'"),
        ),
    )


def _create_synced_table(name: str, *items: SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, _build_foreign_key("users"), nullable=False),
        *items,
        *_build_revision_columns(),
        sa.Index(None, "user_id", "revision"),
    )


def _create_course_item_table(name: str, *items: SchemaItem) -> None:
    _create_synced_table(
        name,
        sa.Column("course_id", sa.Uuid, _build_foreign_key("courses"), nullable=False, index=True),
        *items,
    )


def _build_revision_columns() -> list[SchemaItem]:
    return [
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_updated_at", JSONB, nullable=False),
    ]


def _build_module_column() -> SchemaItem:
    foreign_key = sa.ForeignKey("course_modules.id", ondelete="SET NULL")
    return sa.Column("module_id", sa.Uuid, foreign_key, index=True)


def _build_foreign_key(table_name: str) -> sa.ForeignKey:
    return sa.ForeignKey(f"{table_name}.id", ondelete="CASCADE")


def _build_enum(name: str) -> ENUM:
    return ENUM(name=name, create_type=False)

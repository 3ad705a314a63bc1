"""Email codes, provider sign-in, rate limits and account purges."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM
from sqlalchemy.schema import SchemaItem

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    purpose_type = ENUM("sign_up", "password_reset", name="emailcodepurpose")
    op.create_table(
        "email_codes",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False),
        sa.Column("purpose", purpose_type, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        _build_expiry_column(),
        sa.UniqueConstraint("email", "purpose"),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.LargeBinary, primary_key=True),
        sa.Column("request_count", sa.Integer, nullable=False),
        _build_expiry_column(),
    )
    op.create_table(
        "account_purges",
        sa.Column("user_id", sa.Uuid, primary_key=True),
        sa.Column("repeat_until", sa.DateTime(timezone=True), nullable=False),
    )
    _create_provider_tables()


def downgrade() -> None:
    op.execute(
        "DROP TABLE provider_grants, provider_authorizations, provider_identities,"
        " account_purges, rate_limit_counters, email_codes"
    )
    ENUM(name="emailcodepurpose").drop(op.get_bind())


def _create_provider_tables() -> None:
    op.create_table(
        "provider_identities",
        sa.Column("issuer", sa.Text, primary_key=True),
        sa.Column("subject", sa.Text, primary_key=True),
        _build_user_column(),
    )
    op.create_table(
        "provider_authorizations",
        sa.Column("state", sa.Text, primary_key=True),
        sa.Column("provider_id", sa.Text, nullable=False),
        sa.Column("nonce", sa.Text, nullable=False),
        sa.Column("code_verifier", sa.Text, nullable=False),
        sa.Column("app_code_challenge", sa.Text, nullable=False),
        sa.Column("app_redirect_uri", sa.Text, nullable=False),
        sa.Column("time_zone", sa.Text, nullable=False),
        _build_expiry_column(),
    )
    op.create_table(
        "provider_grants",
        sa.Column("code_hash", sa.LargeBinary, primary_key=True),
        _build_user_column(),
        sa.Column("app_code_challenge", sa.Text, nullable=False),
        _build_expiry_column(),
    )


def _build_user_column() -> SchemaItem:
    foreign_key = sa.ForeignKey("users.id", ondelete="CASCADE")
    return sa.Column("user_id", sa.Uuid, foreign_key, nullable=False, index=True)


def _build_expiry_column() -> SchemaItem:
    return sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False)

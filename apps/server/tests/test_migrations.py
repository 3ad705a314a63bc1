import psycopg
import pytest
from alembic import command

from dev.databases import create_alembic_config, create_temporary_database, migrate_database
from sundue.database import Database
from sundue.models import metadata

# Unlike `alembic check`, this sees enum members, CHECK expressions and index predicates.
SCHEMA_QUERY = """
    SELECT table_name::text, concat_ws(' ', column_name, udt_name, is_nullable, column_default)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL
    SELECT conrelid::regclass::text, conname || ' ' || pg_get_constraintdef(oid)
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION ALL
    SELECT tablename, indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION ALL
    SELECT enumtypid::regtype::text, enumlabel FROM pg_enum
"""


def describe_schema(database_url):
    with psycopg.connect(database_url) as connection:
        return {row for row in connection.execute(SCHEMA_QUERY) if row[0] != "alembic_version"}


@pytest.fixture
def empty_database_url():
    with create_temporary_database("sundue_test") as url:
        yield url


def test_migrations_build_the_schema_that_the_models_describe(database_url, empty_database_url):
    engine = Database(empty_database_url).engine
    metadata.create_all(engine)
    engine.dispose()

    assert describe_schema(database_url) == describe_schema(empty_database_url)


def test_downgrade_removes_the_whole_schema(empty_database_url):
    migrate_database(empty_database_url)

    command.downgrade(create_alembic_config(empty_database_url), "base")

    assert describe_schema(empty_database_url) == set()

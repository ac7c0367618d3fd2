import psycopg

from hushblock.database import create_engine
from hushblock.metadata import load_metadata
from hushblock.settings import DatabaseSettings
from tests.support.database import create_temporary_database, run_alembic

# Unlike `alembic check`, this includes the expressions of check constraints and partial indexes.
SELECT_SCHEMA_DEFINITIONS = """
    SELECT table_name::text, column_name::text,
        concat_ws(' ', udt_name, character_maximum_length, is_nullable, column_default,
            generation_expression)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL
    SELECT conrelid::regclass::text, conname, pg_get_constraintdef(oid)
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION ALL
    SELECT tablename, indexname, indexdef FROM pg_indexes WHERE schemaname = 'public'
"""


def describe_schema(database_url):
    with psycopg.connect(database_url) as connection:
        rows = connection.execute(SELECT_SCHEMA_DEFINITIONS).fetchall()
    return {row for row in rows if row[0] != "alembic_version"}


async def create_tables_from_models(database_url):
    engine = create_engine(DatabaseSettings(database_url=database_url))
    async with engine.begin() as connection:
        await connection.run_sync(load_metadata().create_all)
    await engine.dispose()


async def test_migrations_create_the_schema_that_the_models_declare(database_url):
    with create_temporary_database() as models_database_url:
        await create_tables_from_models(models_database_url)

        assert describe_schema(database_url) == describe_schema(models_database_url)


def test_downgrade_removes_the_whole_schema():
    with create_temporary_database() as database_url:
        run_alembic(database_url, "upgrade", "head")

        run_alembic(database_url, "downgrade", "base")

        assert describe_schema(database_url) == set()

import os
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg
import pytest

from hushblock.metadata import load_metadata
from hushblock.settings import DatabaseSettings

SERVER_DIRECTORY = Path(__file__).parents[2]
TABLE_NAMES = [table.name for table in load_metadata().sorted_tables]


def build_database_url(database_name):
    settings = DatabaseSettings(_env_file=SERVER_DIRECTORY.parent / ".env")
    return urlsplit(settings.database_url)._replace(path=f"/{database_name}").geturl()


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, empty database on the server that DATABASE_URL names."""
    database_name = f"hushblock_test_{uuid4().hex}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name}")
        connection.execute(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
        try:
            yield build_database_url(database_name)
        finally:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")


def run_alembic(database_url, *arguments):
    subprocess.run(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        check=True,
    )


async def terminate_connections(database_url):
    """Close every connection to the database, as a PostgreSQL restart does.

    The event loop has to keep running, so that the in-process app detects its closed sockets.
    """
    async with await psycopg.AsyncConnection.connect(database_url) as connection:
        await connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        run_alembic(url, "upgrade", "head")
        yield url


@pytest.fixture
def empty_database(database_url):
    """DELETE is much faster than TRUNCATE on tables of a few rows."""
    with psycopg.connect(database_url) as connection:
        connection.execute("SET lock_timeout = '20s'")
        connection.execute(";".join(f"DELETE FROM {name}" for name in reversed(TABLE_NAMES)))


@contextmanager
def add_temporary_constraint(database_url, table_name, definition):
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"ALTER TABLE {table_name} ADD CONSTRAINT test_only {definition}")
        try:
            yield
        finally:
            connection.execute(f"ALTER TABLE {table_name} DROP CONSTRAINT test_only")

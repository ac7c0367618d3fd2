import pytest
from sqlalchemy import event

from hushblock.app import create_app
from hushblock.settings import Settings

BASE_URL = "http://localhost"
CREATOR_EMAIL = "creator@example.com"


@pytest.fixture(scope="session", autouse=True)
def isolate_environment():
    """Of the settings in the developer's shell, only DATABASE_URL applies to the tests."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        for field_name in Settings.model_fields.keys() - {"database_url"}:
            monkeypatch.delenv(field_name.upper(), raising=False)
        yield


@pytest.fixture(scope="session")
def server_environment(database_url, smtp_server):
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "secret-key-for-the-server-test-suite",
        "PUBLIC_URL": BASE_URL,
        "SMTP_HOST": smtp_server.hostname,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "ORGANISATION_CREATORS": CREATOR_EMAIL,
    }


@pytest.fixture(scope="session")
def settings(server_environment):
    return Settings(**{name.lower(): value for name, value in server_environment.items()})


@pytest.fixture(scope="session")
async def running_app(settings, clock):
    """Shared by all tests. No job is scheduled: a test runs one with `run_job_function`."""
    app = create_app(settings, clock, jobs=[])
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def app(running_app, empty_database, inbox):
    return running_app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def run_job_function(context):
    async def run_in_transaction(function):
        async with context.session_factory.begin() as db_session:
            await function(db_session, context)

    return run_in_transaction


@pytest.fixture
def sql_statements(context):
    """The statements executed so far. Clear the list before the request that is measured."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(context.engine.sync_engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(context.engine.sync_engine, "before_cursor_execute", record_statement)


@pytest.fixture
def count_queries(sql_statements):
    async def count_request_queries(request):
        sql_statements.clear()
        await request
        return len(sql_statements)

    return count_request_queries

import pytest

from tests.support.database import (
    add_temporary_constraint,
    build_database_url,
    terminate_connections,
)
from tests.support.network import LOOPBACK_HOST, find_free_port
from tests.support.responses import get_error


async def test_failed_commit_is_not_reported_as_success(
    start_server, create_member_client, database_url, admin, other_organisation
):
    client = await create_member_client(admin, server=await start_server())

    # PostgreSQL checks a deferred constraint at the commit, after the route has returned.
    with add_temporary_constraint(database_url, "organisation", "UNIQUE (name) INITIALLY DEFERRED"):
        response = await client.patch("/admin/organisation", json={"name": other_organisation.name})

    assert get_error(response) == (500, "internal_error")


async def test_first_request_after_dropped_connections_succeeds(anonymous_client, database_url):
    await anonymous_client.get("/health")
    await terminate_connections(database_url)

    response = await anonymous_client.get("/health")

    assert response.json() == {"status": "ok"}


@pytest.fixture
async def client_without_database(start_server, create_client):
    server = await start_server(DATABASE_URL=f"postgresql://{LOOPBACK_HOST}:{find_free_port()}/db")
    return create_client(server=server)


async def test_sign_in_page_explains_an_unreachable_database(client_without_database):
    form = {"email": "maya@example.com"}

    response = await client_without_database.post("/auth/sign-in/send-code", data=form)

    assert response.status_code == 503
    assert "<h1>Sign-in is unavailable</h1>" in response.text


async def test_health_fails_while_the_database_is_unreachable(client_without_database):
    response = await client_without_database.get("/health")

    assert get_error(response) == (503, "service_unavailable")


async def test_health_fails_while_the_database_does_not_exist(start_server, create_client):
    server = await start_server(DATABASE_URL=build_database_url("hushblock_test_missing"))

    response = await create_client(server=server).get("/health")

    assert get_error(response) == (503, "service_unavailable")

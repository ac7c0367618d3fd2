from contextlib import AsyncExitStack

import pytest
from httpx import ASGITransport, AsyncClient

from hushblock.auth.cookies import CSRF_COOKIE, CSRF_HEADER, build_panel_cookies
from tests.support.application import BASE_URL


@pytest.fixture
async def create_client(app):
    """Create a client of the in-process app or, given `server`, of that `ServerProcess`."""
    async with AsyncExitStack() as exit_stack:

        def create_with_token(token=None, *, server=None):
            client = AsyncClient(
                base_url=server.url if server else BASE_URL,
                transport=None if server else ASGITransport(app),
                headers={"Authorization": f"Bearer {token}"} if token else None,
                timeout=30,
                trust_env=False,
            )
            exit_stack.push_async_callback(client.aclose)
            return client

        yield create_with_token


@pytest.fixture
def create_member_client(create_client, factory):
    async def create_for_member(member, *, server=None):
        return create_client(await factory.create_access_token(member.account_id), server=server)

    return create_for_member


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
async def account_client(create_client, factory, account):
    return create_client(await factory.create_access_token(account.id))


@pytest.fixture
async def member_client(create_member_client, member):
    return await create_member_client(member)


@pytest.fixture
async def staff_client(create_member_client, staff):
    return await create_member_client(staff)


@pytest.fixture
async def admin_client(create_member_client, admin):
    return await create_member_client(admin)


@pytest.fixture
async def removed_member_client(create_member_client, removed_member):
    return await create_member_client(removed_member)


@pytest.fixture
async def other_admin_client(create_member_client, other_admin):
    return await create_member_client(other_admin)


@pytest.fixture
async def device_client(create_client, factory, device):
    return create_client(await factory.create_device_token(device))


@pytest.fixture
async def panel_client(create_client, factory, settings, admin):
    """`admin`, signed in with the panel's cookies and sending the CSRF header."""
    cookies = build_panel_cookies(settings, await factory.create_auth_session(admin.account_id))
    client = create_client()
    client.cookies.update(cookies)
    client.headers[CSRF_HEADER] = cookies[CSRF_COOKIE]
    return client

"""No route that reads or writes sessions runs more queries for more rows."""

import pytest

from tests.lock_sessions.helpers import add_minutes, build_upload, sync_uploads
from tests.releases.helpers import acknowledge_releases, list_pending_releases, release_all_locks

DATE_RANGE = "startDate=2027-01-01&endDate=2027-01-04"


@pytest.fixture
def add_rows(admin_client, factory, organisation, device):
    """Add members, devices and blocks, with ended sessions and released active ones."""

    async def add_with_count(row_count):
        for _ in range(row_count):
            block = await factory.create_block(organisation)
            new_device = await factory.create_device(await factory.create_member(organisation))
            await factory.create_lock_session(new_device, block)
            await factory.create_lock_session(device, block)
            await factory.create_lock_session(device, block, ended_at=add_minutes(5))
        await release_all_locks(admin_client)

    return add_with_count


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/sessions"),
        ("GET", "/releases/pending"),
        ("POST", "/admin/bulk-releases"),
        ("GET", "/admin/live-locks"),
        ("GET", "/admin/live-locks/filters"),
        ("GET", f"/admin/dashboard?{DATE_RANGE}"),
        ("GET", f"/admin/sessions?{DATE_RANGE}"),
        ("GET", f"/admin/exports/sessions?{DATE_RANGE}"),
        ("GET", f"/admin/exports/member-totals?{DATE_RANGE}"),
    ],
)
async def test_query_count_is_constant(
    admin_client, member_client, add_rows, count_queries, method, path
):
    client = admin_client if path.startswith("/admin") else member_client

    async def send_request():
        (await client.request(method, path, json={})).raise_for_status()

    await add_rows(1)
    expected_count = await count_queries(send_request())
    await add_rows(4)

    assert await count_queries(send_request()) == expected_count


async def test_sync_query_count_is_constant(member_client, count_queries, device, block):
    first_upload, *other_uploads = [build_upload(device, block) for _ in range(20)]
    expected_count = await count_queries(sync_uploads(member_client, first_upload))

    assert await count_queries(sync_uploads(member_client, *other_uploads)) == expected_count


async def test_acknowledgement_query_count_is_constant(member_client, add_rows, count_queries):
    await add_rows(5)
    releases = await list_pending_releases(member_client)
    expected_count = await count_queries(acknowledge_releases(member_client, releases[:1]))

    assert await count_queries(acknowledge_releases(member_client, releases[1:])) == expected_count

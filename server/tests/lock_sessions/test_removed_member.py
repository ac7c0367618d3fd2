import pytest

from hushblock.events.topics import build_device_topic
from hushblock.lock_sessions.models import LockSession
from tests.events.helpers import capture_topics
from tests.lock_sessions.helpers import (
    add_end,
    add_minutes,
    build_upload,
    post_uploads,
    sync_uploads,
)

REMOVAL_TIME = add_minutes(20)


@pytest.fixture
def remove_member(admin_client, member, clock):
    async def post_removal():
        clock.now = REMOVAL_TIME
        (await admin_client.post(f"/admin/members/{member.id}/remove")).raise_for_status()

    return post_removal


async def get_stored_end(factory):
    lock_session = await factory.get_record(LockSession)
    return lock_session.ended_at, lock_session.end_reason, lock_session.is_end_estimated


async def test_removal_ends_the_active_lock_by_estimate(remove_member, factory, device, block):
    await factory.create_lock_session(device, block)

    await remove_member()

    assert await get_stored_end(factory) == (REMOVAL_TIME, "remote", True)


async def test_removal_notifies_the_phone(remove_member, database_url, device):
    async with capture_topics(database_url) as topics:
        await remove_member()

    assert build_device_topic(device.member_id, device.id) in topics


async def test_sync_response_reports_the_removal(remove_member, device_client, device, block):
    await remove_member()

    response = await post_uploads(device_client, build_upload(device, block))

    assert response.json()["removed"] is True


@pytest.mark.parametrize(
    ("started_at", "expected_result"),
    [
        (add_minutes(19), ("accepted", None)),
        (add_minutes(21), ("rejected", "started_after_removal")),
    ],
)
async def test_only_sessions_started_before_the_removal_are_accepted(
    remove_member, member_client, device, block, started_at, expected_result
):
    await remove_member()

    results = await sync_uploads(member_client, build_upload(device, block, startedAt=started_at))

    assert results == [expected_result]


async def test_active_upload_after_the_removal_is_stored_as_ended(
    remove_member, member_client, factory, device, block
):
    await remove_member()

    await sync_uploads(member_client, build_upload(device, block))

    assert await get_stored_end(factory) == (REMOVAL_TIME, "remote", True)


async def test_reported_end_replaces_the_removal_estimate(
    remove_member, member_client, factory, device, block
):
    upload = build_upload(device, block)
    await sync_uploads(member_client, upload)
    await remove_member()

    await sync_uploads(member_client, add_end(upload, add_minutes(23), "remote"))

    assert await get_stored_end(factory) == (add_minutes(23), "remote", False)

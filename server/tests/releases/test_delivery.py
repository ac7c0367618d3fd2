import pytest

from hushblock.devices.models import Device
from hushblock.lock_sessions.models import LockSession
from hushblock.releases.models import ReleaseCommand
from tests.lock_sessions.helpers import add_end, add_minutes, build_upload, sync_uploads
from tests.releases.helpers import acknowledge_releases, list_pending_releases, release_lock_session
from tests.support.clock import NOW


@pytest.fixture
async def releases(admin_client, device_client, lock_session):
    await release_lock_session(admin_client, lock_session.id)
    [release] = await list_pending_releases(device_client)
    return [release]


async def test_access_token_fetches_the_same_releases(member_client, device, releases):
    assert await list_pending_releases(member_client, deviceId=device.id) == releases


async def test_another_member_fetches_nothing(staff_client, device, releases):
    assert await list_pending_releases(staff_client, deviceId=device.id) == []


async def test_token_of_a_second_device_fetches_nothing(
    create_client, factory, member, device, releases
):
    client = create_client(await factory.create_device_token(await factory.create_device(member)))

    assert await list_pending_releases(client, deviceId=device.id) == []


async def test_poll_records_the_last_contact(device_client, factory, clock):
    clock.advance_time(minutes=5)

    await list_pending_releases(device_client)

    assert (await factory.get_record(Device)).last_seen_at == clock.now


async def test_acknowledged_release_is_no_longer_pending(device_client, releases):
    await acknowledge_releases(device_client, releases)

    assert await list_pending_releases(device_client) == []


async def test_release_is_no_longer_pending_once_the_end_is_uploaded(
    device_client, device, block, lock_session, releases
):
    upload = add_end(build_upload(device, block, id=lock_session.id), add_minutes(5), "remote")

    await sync_uploads(device_client, upload)

    assert await list_pending_releases(device_client) == []


@pytest.mark.parametrize(
    ("server_time", "expected_end"), [(add_minutes(5), add_minutes(5)), (add_minutes(-5), NOW)]
)
async def test_acknowledgement_estimates_an_end_that_is_not_before_the_start(
    device_client, factory, clock, releases, server_time, expected_end
):
    clock.now = server_time

    await acknowledge_releases(device_client, releases)

    stored = await factory.get_record(LockSession, is_end_estimated=True)
    assert (stored.ended_at, stored.end_reason) == (expected_end, "remote")


async def test_acknowledgement_keeps_a_reported_end(
    device_client, factory, device, block, lock_session, releases
):
    upload = add_end(build_upload(device, block, id=lock_session.id), add_minutes(5))
    await sync_uploads(device_client, upload)

    await acknowledge_releases(device_client, releases)

    stored = await factory.get_record(LockSession)
    assert (stored.ended_at, stored.end_reason) == (add_minutes(5), "tap")


async def test_repeated_acknowledgement_keeps_the_first_delivery_time(
    device_client, factory, clock, releases
):
    await acknowledge_releases(device_client, releases)
    clock.advance_time(minutes=5)

    await acknowledge_releases(device_client, releases)

    assert (await factory.get_record(ReleaseCommand)).delivered_at == NOW


async def test_another_member_cannot_acknowledge(staff_client, device_client, releases):
    await acknowledge_releases(staff_client, releases)

    assert await list_pending_releases(device_client) == releases


async def test_release_is_delivered_again_while_the_phone_reports_the_lock(
    device_client, lock_session, releases
):
    await acknowledge_releases(device_client, releases)

    assert await list_pending_releases(device_client, activeSessionId=lock_session.id) == releases

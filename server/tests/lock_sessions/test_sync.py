import asyncio

import pytest
from pydantic_core import to_jsonable_python

from hushblock.devices.models import Device
from hushblock.events.topics import build_live_locks_topic
from hushblock.lock_sessions.models import MAX_LOCK_DURATION, LockSession
from tests.events.helpers import capture_topics
from tests.lock_sessions.helpers import add_end, add_minutes, build_upload, sync_uploads
from tests.support.clock import NOW


async def test_late_upload_keeps_every_original_value(member_client, device, block, clock):
    upload = build_upload(device, block, scheduledEndAt=add_minutes(60), startMethod="qr")
    ended_upload = add_end(upload, add_minutes(45.0001))
    clock.advance_time(days=20)

    await sync_uploads(member_client, ended_upload)

    [item] = (await member_client.get("/sessions")).json()["items"]
    assert item == to_jsonable_python(ended_upload | {"blockLabel": block.label})


async def test_device_token_uploads_an_active_session(device_client, factory, device, block):
    await sync_uploads(device_client, build_upload(device, block))

    lock_session = await factory.get_record(LockSession)
    assert (lock_session.ended_at, lock_session.hard_end_at) == (None, NOW + MAX_LOCK_DURATION)


async def test_uploading_the_start_again_keeps_the_end(member_client, factory, device, block):
    upload = build_upload(device, block)
    await sync_uploads(member_client, add_end(upload, add_minutes(30)))

    await sync_uploads(member_client, upload)

    assert (await factory.get_record(LockSession)).ended_at == add_minutes(30)


async def test_first_reported_end_never_changes(member_client, factory, device, block):
    upload = build_upload(device, block)
    await sync_uploads(member_client, add_end(upload, add_minutes(30)))

    await sync_uploads(member_client, add_end(upload, add_minutes(50), "remote"))

    stored = await factory.get_record(LockSession)
    assert stored.ended_at == add_minutes(30)
    assert (stored.end_reason, stored.end_method) == ("tap", "nfc")


@pytest.mark.parametrize(
    ("field", "column"), [("interrupted", "interrupted"), ("clockChanged", "clock_changed")]
)
async def test_flag_never_clears(member_client, factory, device, block, field, column):
    upload = build_upload(device, block)
    await sync_uploads(member_client, upload | {field: True})

    await sync_uploads(member_client, upload)

    assert getattr(await factory.get_record(LockSession), column) is True


async def test_end_is_capped_at_twelve_hours(member_client, factory, device, block):
    await sync_uploads(member_client, add_end(build_upload(device, block), add_minutes(900)))

    assert (await factory.get_record(LockSession)).ended_at == add_minutes(720)


async def test_session_on_a_retired_block_is_accepted(member_client, factory, organisation, device):
    retired_block = await factory.create_block(organisation, status="retired")

    results = await sync_uploads(member_client, build_upload(device, retired_block))

    assert results == [("accepted", None)]


async def test_upload_records_the_last_contact(member_client, factory, device, block, clock):
    clock.advance_time(hours=2)

    await sync_uploads(member_client, build_upload(device, block))

    assert (await factory.get_record(Device)).last_seen_at == clock.now


async def test_upload_notifies_the_panel(member_client, database_url, device, block):
    async with capture_topics(database_url) as topics:
        await sync_uploads(member_client, build_upload(device, block))

    assert topics == [build_live_locks_topic(block.organisation_id)]


async def test_concurrent_batches_in_opposite_orders_store_every_end(
    member_client, factory, device, block
):
    starts = [build_upload(device, block) for _ in range(30)]
    ends = [add_end(upload, add_minutes(30)) for upload in reversed(starts)]

    await asyncio.gather(*(sync_uploads(member_client, *batch) for batch in [starts, ends] * 4))

    stored = await factory.list_records(LockSession)
    assert [lock_session.ended_at for lock_session in stored] == [add_minutes(30)] * 30

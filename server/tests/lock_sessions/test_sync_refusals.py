from uuid import uuid4

import pytest

from hushblock.lock_sessions.models import LockSession
from hushblock.lock_sessions.schemas import MAX_SYNC_BATCH_SIZE
from tests.lock_sessions.helpers import (
    add_end,
    add_minutes,
    build_upload,
    post_uploads,
    sync_uploads,
)


@pytest.mark.parametrize(
    ("overrides", "expected_result"),
    [
        ({"endedAt": add_minutes(-1), "endReason": "tap"}, ("rejected", "end_before_start")),
        ({"scheduledEndAt": add_minutes(-1)}, ("rejected", "end_before_start")),
        ({"endedAt": add_minutes(1)}, ("rejected", "end_incomplete")),
        ({"endReason": "tap"}, ("rejected", "end_incomplete")),
        ({"blockId": uuid4()}, ("rejected", "block_not_found")),
        ({"deviceId": uuid4()}, ("deferred", "device_not_registered")),
    ],
)
async def test_invalid_row_does_not_affect_the_rest_of_its_batch(
    member_client, factory, device, block, overrides, expected_result
):
    invalid_upload = build_upload(device, block, **overrides)
    valid_upload = build_upload(device, block)

    results = await sync_uploads(member_client, invalid_upload, valid_upload)

    assert results == [expected_result, ("accepted", None)]
    assert (await factory.get_record(LockSession)).id == valid_upload["id"]


async def test_block_of_another_organisation_is_rejected(
    member_client, factory, device, other_organisation
):
    other_block = await factory.create_block(other_organisation)

    results = await sync_uploads(member_client, build_upload(device, other_block))

    assert results == [("rejected", "block_not_found")]


async def test_member_cannot_end_the_session_of_another_member(
    staff_client, factory, staff, device, block
):
    lock_session = await factory.create_lock_session(device, block)
    same_phone = await factory.create_device(staff, id=device.id)
    upload = add_end(build_upload(same_phone, block, id=lock_session.id), add_minutes(5))

    results = await sync_uploads(staff_client, upload)

    assert results == [("rejected", "session_id_conflict")]
    assert (await factory.get_record(LockSession)).ended_at is None


async def test_stored_start_time_cannot_be_changed(member_client, device, block):
    upload = build_upload(device, block)
    await sync_uploads(member_client, upload)
    earlier_upload = add_end(upload | {"startedAt": add_minutes(-60)}, add_minutes(-30))

    results = await sync_uploads(member_client, earlier_upload)

    assert results == [("rejected", "session_id_conflict")]


async def test_device_token_cannot_upload_for_another_device(device_client, factory, member, block):
    second_device = await factory.create_device(member)

    results = await sync_uploads(device_client, build_upload(second_device, block))

    assert results == [("deferred", "device_not_registered")]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("packageName", "com.example.social"),
        ("startedAt", "2027-01-04T09:00:00"),
        ("startedAt", "9999-12-31T23:59:59Z"),
        ("endReason", "uninstalled"),
    ],
)
async def test_malformed_field_is_named_in_the_error(member_client, device, block, field, value):
    response = await post_uploads(member_client, build_upload(device, block, **{field: value}))

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [f"sessions.0.{field}"]


@pytest.mark.parametrize(
    ("row_count", "expected_status"),
    [(0, 422), (MAX_SYNC_BATCH_SIZE, 200), (MAX_SYNC_BATCH_SIZE + 1, 422)],
)
async def test_batch_size_is_limited(member_client, device, block, row_count, expected_status):
    uploads = [build_upload(device, block) for _ in range(row_count)]

    response = await post_uploads(member_client, *uploads)

    assert response.status_code == expected_status

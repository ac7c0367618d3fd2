import asyncio
from datetime import time

import pytest

from hushblock.schedules.service import MAX_SCHEDULES_PER_BLOCK
from tests.schedules.helpers import list_intervals, list_schedules


def build_schedule_body(start_time, end_time, weekdays=(1,)):
    return {"weekdays": weekdays, "startTime": start_time, "endTime": end_time}


async def create_schedule(client, block, start_time, end_time, weekdays=(1,)):
    body = build_schedule_body(start_time, end_time, weekdays)
    return await client.post(f"/admin/blocks/{block.id}/schedules", json=body)


async def update_schedule(client, schedule, start_time, end_time):
    body = build_schedule_body(start_time, end_time)
    return await client.put(f"/admin/schedules/{schedule.id}", json=body)


@pytest.fixture
async def schedule(factory, block):
    return await factory.create_schedule(block, weekdays=[1], start_time=time(9), end_time=time(10))


async def test_stores_weekdays_sorted_and_distinct(admin_client, block):
    await create_schedule(admin_client, block, "09:00", "10:30", weekdays=[5, 1, 5])

    assert await list_intervals(admin_client, block) == [([1, 5], "09:00", "10:30")]


async def test_accepts_exactly_twelve_hours(admin_client, block):
    response = await create_schedule(admin_client, block, "08:00", "20:00")

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("end_time", "expected_message"),
    [
        ("08:00", "The end must be after the start, on the same day."),
        ("07:59", "The end must be after the start, on the same day."),
        ("20:01", "A schedule can last at most 12 hours."),
        ("24:00", "Enter a time from 00:00 to 23:59."),
        ("10:00+01:00", "Enter a time from 00:00 to 23:59."),
        (36000, "Enter a time from 00:00 to 23:59."),
    ],
)
async def test_explains_invalid_end_time(admin_client, block, end_time, expected_message):
    response = await create_schedule(admin_client, block, "08:00", end_time)

    assert response.json()["fields"] == {"endTime": expected_message}


async def test_requires_weekday(admin_client, block):
    response = await create_schedule(admin_client, block, "09:00", "10:00", weekdays=[])

    assert response.json()["fields"] == {"weekdays": "Choose at least one day."}


@pytest.mark.parametrize(
    ("start_time", "end_time", "expected_field"),
    [
        ("09:59", "11:00", "startTime"),
        ("09:15", "09:45", "startTime"),
        ("09:00", "10:00", "startTime"),
        ("08:00", "09:01", "endTime"),
        ("08:00", "11:00", "endTime"),
    ],
)
async def test_explains_overlap(
    admin_client, block, schedule, start_time, end_time, expected_field
):
    response = await create_schedule(admin_client, block, start_time, end_time, weekdays=[1, 2])

    assert response.json()["fields"] == {
        expected_field: "This overlaps the schedule on Monday from 09:00 to 10:00."
    }


@pytest.mark.parametrize(
    ("start_time", "end_time", "weekdays"),
    [("10:00", "11:00", [1]), ("08:00", "09:00", [1]), ("09:00", "10:00", [2])],
)
async def test_accepts_disjoint_interval(
    admin_client, block, schedule, start_time, end_time, weekdays
):
    response = await create_schedule(admin_client, block, start_time, end_time, weekdays)

    assert response.status_code == 201


async def test_accepts_same_interval_on_another_block(
    admin_client, factory, organisation, schedule
):
    other_block = await factory.create_block(organisation, label="Gym")

    response = await create_schedule(admin_client, other_block, "09:00", "10:00")

    assert response.status_code == 201


async def test_only_one_of_concurrent_overlapping_saves_succeeds(admin_client, block):
    responses = await asyncio.gather(
        *(create_schedule(admin_client, block, f"09:0{minute}", "10:00") for minute in range(5))
    )

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422, 422]


async def test_refuses_schedule_over_limit(admin_client, factory, block):
    for _ in range(MAX_SCHEDULES_PER_BLOCK):
        await factory.create_schedule(block)

    response = await create_schedule(admin_client, block, "18:00", "19:00")

    assert response.json()["code"] == "too_many_schedules"


async def test_edit_can_overlap_its_previous_times(admin_client, block, schedule):
    await update_schedule(admin_client, schedule, "09:30", "10:30")

    assert await list_intervals(admin_client, block) == [([1], "09:30", "10:30")]


async def test_edit_cannot_overlap_another_schedule(admin_client, block, schedule):
    await create_schedule(admin_client, block, "10:00", "11:00")

    response = await update_schedule(admin_client, schedule, "09:30", "10:30")

    assert list(response.json()["fields"]) == ["endTime"]


async def test_deletes_schedule(admin_client, block, schedule):
    await admin_client.delete(f"/admin/schedules/{schedule.id}")

    assert await list_schedules(admin_client, block) == []


async def test_keeps_wall_clock_time_when_timezone_changes(admin_client, block, schedule):
    await admin_client.patch("/admin/organisation", json={"timezone": "Asia/Tokyo"})

    [listed_schedule] = await list_schedules(admin_client, block)
    assert (listed_schedule["startTime"], listed_schedule["timezone"]) == ("09:00", "Asia/Tokyo")

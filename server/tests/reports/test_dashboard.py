import asyncio

import pytest

from tests.lock_sessions.helpers import add_end, build_upload, sync_uploads

MINUTE_SECONDS = 60
HOUR_SECONDS = 3600


async def get_dashboard(client, start_date, end_date):
    params = {"startDate": start_date, "endDate": end_date}
    return (await client.get("/admin/dashboard", params=params)).json()


def list_day_totals(dashboard):
    return [(day["lockedPhoneCount"], day["totalDurationSeconds"]) for day in dashboard["days"]]


async def test_totals_count_distinct_phones(admin_client, create_lock_session, factory, admin):
    second_device = await factory.create_device(admin)
    await create_lock_session("2027-01-01T09:00Z", "2027-01-01T09:30Z")
    await create_lock_session("2027-01-02T09:00Z", "2027-01-02T10:00Z")
    await create_lock_session("2027-01-02T09:00Z", "2027-01-02T10:30Z", device=second_device)

    dashboard = await get_dashboard(admin_client, "2027-01-01", "2027-01-03")

    assert dashboard["totals"] == {
        "lockedPhoneCount": 2,
        "lockCount": 3,
        "totalDurationSeconds": 3 * HOUR_SECONDS,
        "averageDurationSeconds": HOUR_SECONDS,
    }


async def test_every_day_is_listed_without_any_lock(admin_client):
    dashboard = await get_dashboard(admin_client, "2026-12-31", "2027-01-01")

    assert [day["date"] for day in dashboard["days"]] == ["2026-12-31", "2027-01-01"]
    assert list_day_totals(dashboard) == [(0, 0), (0, 0)]


async def test_session_across_local_midnight_is_split_between_its_days(
    admin_client, create_lock_session, factory, organisation
):
    await factory.update_record(organisation, timezone="America/New_York")
    await create_lock_session("2027-01-01T22:30-05:00", "2027-01-02T06:00-05:00")

    dashboard = await get_dashboard(admin_client, "2027-01-01", "2027-01-02")

    assert list_day_totals(dashboard) == [(1, 90 * MINUTE_SECONDS), (1, 6 * HOUR_SECONDS)]
    assert dashboard["totals"]["lockCount"] == 1


async def test_range_clips_the_total_but_not_the_average(admin_client, create_lock_session):
    await create_lock_session("2027-01-01T22:00Z", "2027-01-02T06:00Z")

    totals = (await get_dashboard(admin_client, "2027-01-02", "2027-01-02"))["totals"]

    assert totals["totalDurationSeconds"] == 6 * HOUR_SECONDS
    assert totals["averageDurationSeconds"] == 8 * HOUR_SECONDS


async def test_session_ending_at_midnight_is_not_in_the_next_day(admin_client, create_lock_session):
    await create_lock_session("2027-01-01T23:00Z", "2027-01-02T00:00Z")

    dashboard = await get_dashboard(admin_client, "2027-01-01", "2027-01-02")

    assert list_day_totals(dashboard) == [(1, HOUR_SECONDS), (0, 0)]


async def test_day_on_which_daylight_saving_starts_has_23_hours(admin_client, create_lock_session):
    await create_lock_session("2026-03-29T00:00+00:00", "2026-03-29T03:00+01:00")
    await create_lock_session("2026-03-29T23:30+01:00", "2026-03-30T00:45+01:00")

    dashboard = await get_dashboard(admin_client, "2026-03-29", "2026-03-30")

    assert list_day_totals(dashboard) == [
        (1, 2 * HOUR_SECONDS + 30 * MINUTE_SECONDS),
        (1, 45 * MINUTE_SECONDS),
    ]


async def test_day_on_which_daylight_saving_ends_has_25_hours(admin_client, create_lock_session):
    await create_lock_session("2026-10-24T23:00+01:00", "2026-10-25T08:00+00:00")
    await create_lock_session("2026-10-25T08:00+00:00", "2026-10-25T16:00+00:00")
    await create_lock_session("2026-10-25T16:00+00:00", "2026-10-26T01:00+00:00")

    dashboard = await get_dashboard(admin_client, "2026-10-25", "2026-10-25")

    assert list_day_totals(dashboard) == [(1, 25 * HOUR_SECONDS)]


async def test_late_upload_counts_on_its_original_day(admin_client, member_client, device, block):
    await get_dashboard(admin_client, "2026-12-14", "2026-12-15")
    upload = build_upload(device, block, startedAt="2026-12-15T10:00:00Z")
    await sync_uploads(member_client, add_end(upload, "2026-12-15T10:40:00Z"))

    dashboard = await get_dashboard(admin_client, "2026-12-14", "2026-12-15")

    assert list_day_totals(dashboard) == [(0, 0), (1, 40 * MINUTE_SECONDS)]


@pytest.mark.parametrize(
    ("start", "expected_seconds"),
    [("2027-01-04T08:35Z", 25 * MINUTE_SECONDS), ("2027-01-04T09:10Z", 0)],
)
async def test_active_lock_counts_until_now(
    admin_client, create_lock_session, start, expected_seconds
):
    await create_lock_session(start)

    dashboard = await get_dashboard(admin_client, "2027-01-04", "2027-01-05")

    assert list_day_totals(dashboard) == [(1, expected_seconds), (0, 0)]


async def test_active_lock_counts_for_twelve_hours_at_most(admin_client, create_lock_session):
    await create_lock_session("2027-01-03T08:00Z")

    dashboard = await get_dashboard(admin_client, "2027-01-03", "2027-01-04")

    assert dashboard["totals"]["totalDurationSeconds"] == 12 * HOUR_SECONDS


async def test_average_is_null_until_a_lock_ends(admin_client, create_lock_session):
    await create_lock_session("2027-01-04T08:35Z")

    dashboard = await get_dashboard(admin_client, "2027-01-04", "2027-01-04")

    assert dashboard["totals"]["averageDurationSeconds"] is None


async def test_previous_period_has_the_same_number_of_days(admin_client, create_lock_session):
    await create_lock_session("2026-12-29T09:00Z", "2026-12-29T09:01Z")
    await create_lock_session("2026-12-30T09:00Z", "2026-12-30T09:02Z")
    await create_lock_session("2026-12-31T09:00Z", "2026-12-31T09:04Z")
    await create_lock_session("2027-01-01T09:00Z", "2027-01-01T09:08Z")

    dashboard = await get_dashboard(admin_client, "2027-01-01", "2027-01-02")

    assert dashboard["previousTotals"]["totalDurationSeconds"] == 6 * MINUTE_SECONDS


async def test_used_blocks_are_listed_by_phone_count(
    admin_client, create_lock_session, factory, organisation, admin
):
    library = await factory.create_block(organisation, label="Library")
    await factory.create_block(organisation, label="Unused")
    times = ("2027-01-01T09:00Z", "2027-01-01T10:00Z")
    for _ in range(3):
        await create_lock_session(*times, block=library)
    await create_lock_session(*times)
    await create_lock_session(*times, device=await factory.create_device(admin))

    dashboard = await get_dashboard(admin_client, "2027-01-01", "2027-01-01")

    blocks = [(block["label"], block["lockedPhoneCount"]) for block in dashboard["blocks"]]
    assert blocks == [("Science Lab", 2), ("Library", 1)]


async def test_current_counts_ignore_the_range(admin_client, create_lock_session, removed_member):
    await create_lock_session("2027-01-04T08:35Z")

    dashboard = await get_dashboard(admin_client, "2026-06-01", "2026-06-01")

    assert (dashboard["lockedNowCount"], dashboard["memberCount"]) == (1, 2)


async def test_another_organisations_locks_are_not_counted(other_admin_client, create_lock_session):
    await create_lock_session("2027-01-04T08:35Z")

    dashboard = await get_dashboard(other_admin_client, "2027-01-04", "2027-01-04")

    assert (dashboard["lockedNowCount"], dashboard["totals"]["lockCount"]) == (0, 0)
    assert (list_day_totals(dashboard), dashboard["blocks"]) == ([(0, 0)], [])


async def test_more_dashboards_than_pooled_connections_all_complete(admin_client, settings):
    request_count = 2 * settings.database_pool_size

    dashboards = await asyncio.gather(
        *(get_dashboard(admin_client, "2027-01-01", "2027-01-01") for _ in range(request_count))
    )

    assert [dashboard["memberCount"] for dashboard in dashboards] == [1] * request_count


@pytest.mark.parametrize(
    ("end_date", "expected_message"),
    [
        ("2025-12-31", "Choose an end date on or after the start date."),
        ("2027-02-05", "Choose a range of at most 400 days."),
    ],
)
async def test_invalid_range_is_explained(admin_client, end_date, expected_message):
    error = await get_dashboard(admin_client, "2026-01-01", end_date)

    assert error["fields"] == {"endDate": expected_message}

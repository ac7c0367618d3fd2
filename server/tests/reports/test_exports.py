import codecs
import csv

import pytest

from hushblock.audit.models import AuditEntry

DATE_RANGE = {"startDate": "2026-07-01", "endDate": "2026-07-02"}
LESSON = ("2026-07-01T08:00Z", "2026-07-01T08:45:30Z")
EXPORTS = ["sessions", "member-totals"]


async def download_export(client, export):
    return (await client.get(f"/admin/exports/{export}", params=DATE_RANGE)).raise_for_status()


async def read_rows(client, export):
    response = await download_export(client, export)
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))


async def test_session_row_uses_the_organisations_timezone(
    admin_client, create_lock_session, member
):
    await create_lock_session(*LESSON, end_method="qr", interrupted=True)

    assert await read_rows(admin_client, "sessions") == [
        {
            "Member": "Maya Okafor",
            "Email": member.email,
            "Block": "Science Lab",
            "Started (Europe/London)": "2026-07-01 09:00:00",
            "Ended (Europe/London)": "2026-07-01 09:45:30",
            "Duration (minutes)": "45.5",
            "Ended by": "Tap",
            "Locked with": "NFC",
            "Unlocked with": "QR",
            "Interrupted": "Yes",
            "Clock changed": "No",
            "End estimated": "No",
        }
    ]


async def test_active_session_has_no_end(admin_client, create_lock_session):
    await create_lock_session(LESSON[0])

    [row] = await read_rows(admin_client, "sessions")

    assert row["Ended (Europe/London)"] == row["Duration (minutes)"] == row["Ended by"] == ""


async def test_sessions_around_midnight_are_exported_once_in_order(
    admin_client, create_lock_session
):
    await create_lock_session("2026-07-02T00:00+01:00", "2026-07-02T01:00+01:00")
    await create_lock_session("2026-07-01T23:00+01:00", "2026-07-02T01:00+01:00")
    await create_lock_session("2026-06-30T23:00+01:00", "2026-07-01T01:00+01:00")
    await create_lock_session("2026-06-30T22:00+01:00", "2026-06-30T23:00+01:00")

    rows = await read_rows(admin_client, "sessions")

    assert [row["Started (Europe/London)"] for row in rows] == [
        "2026-06-30 23:00:00",
        "2026-07-01 23:00:00",
        "2026-07-02 00:00:00",
    ]


async def test_member_totals_cover_every_current_member(admin_client, create_lock_session):
    await create_lock_session("2026-07-01T08:00Z", "2026-07-01T08:30Z")
    await create_lock_session("2026-07-02T08:00Z", "2026-07-02T09:00Z")
    await create_lock_session("2026-07-03T08:00Z", "2026-07-03T09:00Z")

    rows = await read_rows(admin_client, "member-totals")

    columns = ["Member", "Locks", "Total (minutes)", "Average (minutes)"]
    assert [[row[column] for column in columns] for row in rows] == [
        ["Alex Reid", "0", "0.0", ""],
        ["Maya Okafor", "2", "90.0", "45.0"],
    ]


async def test_removed_member_has_totals_only_if_they_locked(
    admin_client, create_lock_session, factory, member, removed_member, clock
):
    await create_lock_session(*LESSON)
    await factory.update_record(member, removed_at=clock.now)

    rows = await read_rows(admin_client, "member-totals")

    assert [row["Member"] for row in rows] == ["Alex Reid", "Maya Okafor"]


@pytest.mark.parametrize("export", EXPORTS)
@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", '@SUM(1,"2")'])
async def test_formula_in_a_name_stays_text(
    admin_client, create_lock_session, factory, member, export, name
):
    await factory.update_record(member, display_name=name)
    await create_lock_session(*LESSON)

    rows = await read_rows(admin_client, export)

    assert f"'{name}" in [row["Member"] for row in rows]


@pytest.mark.parametrize("export", EXPORTS)
async def test_accents_are_utf8_with_a_byte_order_mark(
    admin_client, create_lock_session, factory, member, export
):
    await factory.update_record(member, display_name="Zoë Núñez")
    await create_lock_session(*LESSON)

    response = await download_export(admin_client, export)

    assert response.content.startswith(codecs.BOM_UTF8)
    assert "Zoë Núñez".encode() in response.content


@pytest.mark.parametrize("export", EXPORTS)
async def test_export_omits_other_organisations(other_admin_client, create_lock_session, export):
    await create_lock_session(*LESSON)

    assert "Maya" not in (await download_export(other_admin_client, export)).text


async def test_file_name_states_the_range(admin_client):
    response = await download_export(admin_client, "sessions")

    expected_header = 'attachment; filename="hushblock-locks-2026-07-01-to-2026-07-02.csv"'
    assert response.headers["Content-Disposition"] == expected_header


@pytest.mark.parametrize(
    ("export", "expected_action"),
    [("sessions", "sessions_exported"), ("member-totals", "member_totals_exported")],
)
async def test_export_is_audited(admin_client, factory, export, expected_action):
    await download_export(admin_client, export)

    entry = await factory.get_record(AuditEntry, action=expected_action)
    assert entry.details == DATE_RANGE

import asyncio

import pytest

from hushblock.audit.models import AuditEntry
from hushblock.roster_imports import service
from hushblock.rosters.models import MAX_ROSTERS, Roster, RosterEntry
from tests.roster_imports.helpers import CSV, EXPECTED_SUMMARY


async def import_csv(client, text, **form):
    files = {"file": ("roster.csv", text.encode())}
    return await client.post("/admin/roster-imports", files=files, data=form)


async def list_stored_entries(factory):
    roster_names = {roster.id: roster.name for roster in await factory.list_records(Roster)}
    entries = await factory.list_records(RosterEntry)
    return sorted((roster_names[entry.roster_id], entry.email) for entry in entries)


def build_csv(roster_count):
    return "Email,Class\n" + "".join(f"a@example.com,{index}\n" for index in range(roster_count))


async def test_import_stores_valid_rows(admin_client, factory):
    response = await import_csv(admin_client, CSV)

    assert response.json() == EXPECTED_SUMMARY
    assert await list_stored_entries(factory) == [
        ("9B", "ava@example.com"),
        ("9B", "noah@example.com"),
        ("Choir", "ava@example.com"),
    ]


async def test_import_adds_to_existing_roster(admin_client, factory, organisation):
    await factory.create_roster(organisation, name="9B", emails=["zoe@example.com"])

    await import_csv(admin_client, "Email,Class\nava@example.com,9b")

    assert await list_stored_entries(factory) == [
        ("9B", "ava@example.com"),
        ("9B", "zoe@example.com"),
    ]


async def test_mapping_overrides_detected_columns(admin_client, factory):
    text = "Email,Class,Club\nava@example.com,9B,Chess"

    await import_csv(admin_client, text, emailColumn=0, rosterColumn=2)

    assert await list_stored_entries(factory) == [("Chess", "ava@example.com")]


@pytest.mark.parametrize("form", [{}, {"rosterColumn": 0}, {"rosterColumn": 3}])
async def test_import_refuses_unusable_roster_column(admin_client, form):
    response = await import_csv(admin_client, CSV, emailColumn=0, **form)

    assert list(response.json()["fields"]) == ["rosterColumn"]


@pytest.mark.parametrize("model", [Roster, RosterEntry, AuditEntry])
async def test_importing_twice_changes_nothing(admin_client, factory, model):
    await import_csv(admin_client, CSV)
    expected_rows = [record.model_dump() for record in await factory.list_records(model)]

    (await import_csv(admin_client, CSV)).raise_for_status()

    assert [record.model_dump() for record in await factory.list_records(model)] == expected_rows


async def test_concurrent_imports_add_each_entry_once(admin_client):
    responses = await asyncio.gather(*(import_csv(admin_client, CSV) for _ in range(3)))

    assert sorted(response.json()["newEntryCount"] for response in responses) == [0, 0, 3]


async def test_failure_after_inserts_stores_nothing(admin_client, factory, monkeypatch):
    def raise_connection_error(*_args, **_kwargs):
        raise ConnectionResetError

    monkeypatch.setattr(service, "record_audit_entry", raise_connection_error)

    response = await import_csv(admin_client, CSV)

    assert response.status_code == 503
    assert await factory.list_records(Roster) == []


async def test_refuses_too_many_rosters(admin_client):
    response = await import_csv(admin_client, build_csv(MAX_ROSTERS + 1))

    assert response.json()["code"] == "too_many_rosters"


async def test_oversized_upload_is_refused_before_any_query(admin_client, sql_statements):
    sql_statements.clear()

    response = await import_csv(admin_client, "x" * 6_000_000)

    assert (response.status_code, sql_statements) == (413, [])


async def test_query_count_does_not_grow_with_rows(admin_client, count_queries):
    expected_count = await count_queries(import_csv(admin_client, build_csv(2)))

    assert await count_queries(import_csv(admin_client, build_csv(200))) == expected_count

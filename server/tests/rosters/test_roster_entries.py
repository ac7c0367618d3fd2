import pytest

from hushblock.events.topics import build_live_locks_topic
from hushblock.rosters.models import RosterEntry, UnsupportedPhone
from tests.events.helpers import capture_topics

EMAIL = "noah@example.com"


async def add_entries(client, roster, *entries):
    return await client.post(f"/admin/rosters/{roster.id}/entries", json={"entries": entries})


async def list_entries(client, roster):
    return (await client.get(f"/admin/rosters/{roster.id}/entries")).json()["items"]


async def mark_no_supported_phone(client, email):
    body = {"email": email, "noSupportedPhone": True}
    return await client.put("/admin/unsupported-phones", json=body)


@pytest.fixture
async def roster(factory, organisation):
    return await factory.create_roster(organisation, emails=[EMAIL])


async def test_adds_person_who_has_not_joined(admin_client, roster):
    await add_entries(admin_client, roster, {"email": "ava@example.com", "displayName": "Ava"})

    entry, _ = await list_entries(admin_client, roster)
    assert (entry["displayName"], entry["status"]) == ("Ava", "not_joined")


async def test_adding_person_notifies_live_locks(admin_client, database_url, roster):
    async with capture_topics(database_url) as topics:
        await add_entries(admin_client, roster, {"email": "ava@example.com"})

    assert topics == [build_live_locks_topic(roster.organisation_id)]


async def test_skips_duplicates_in_any_letter_case(admin_client, roster):
    emails = [EMAIL.upper(), "ava@example.com", " Ava@Example.com "]

    response = await add_entries(admin_client, roster, *({"email": email} for email in emails))

    assert response.json() == {"addedCount": 1}


async def test_invalid_email_adds_nobody(admin_client, roster):
    response = await add_entries(admin_client, roster, {"email": "a@example.com"}, {"email": "b"})

    assert list(response.json()["fields"]) == ["entries.1.email"]
    assert len(await list_entries(admin_client, roster)) == 1


async def test_person_who_joins_later_is_matched_by_email(
    admin_client, create_client, factory, organisation, roster
):
    account = await factory.create_account(EMAIL, "Noah Silva")
    client = create_client(await factory.create_access_token(account.id))

    await client.post("/join", json={"inviteCode": organisation.invite_code})

    [entry] = await list_entries(admin_client, roster)
    assert (entry["displayName"], entry["status"]) == ("Noah Silva", "joined")


async def test_member_of_other_organisation_is_not_matched(
    admin_client, factory, other_organisation, roster
):
    await factory.create_member(other_organisation, email=EMAIL)

    [entry] = await list_entries(admin_client, roster)

    assert (entry["displayName"], entry["status"]) == (None, "not_joined")


async def test_shows_removed_member(admin_client, factory, organisation, roster, clock):
    await factory.create_member(organisation, email=EMAIL, removed_at=clock.now)

    [entry] = await list_entries(admin_client, roster)

    assert entry["status"] == "removed"


async def test_deleting_entry_keeps_person_on_other_rosters(
    admin_client, factory, organisation, roster
):
    other_roster = await factory.create_roster(organisation, name="Choir", emails=[EMAIL])
    [entry] = await list_entries(admin_client, roster)

    await admin_client.delete(f"/admin/roster-entries/{entry['id']}")

    assert (await factory.get_record(RosterEntry)).roster_id == other_roster.id


async def test_marks_no_supported_phone_before_joining(admin_client, roster):
    await mark_no_supported_phone(admin_client, EMAIL)

    [entry] = await list_entries(admin_client, roster)
    assert entry["noSupportedPhone"] is True


async def test_cannot_mark_person_of_other_organisation(other_admin_client, roster):
    response = await mark_no_supported_phone(other_admin_client, EMAIL)

    assert response.status_code == 404


@pytest.mark.parametrize("path", ["/admin/roster-entries/{entry.id}", "/admin/rosters/{roster.id}"])
async def test_only_members_stay_marked_without_roster_entry(
    admin_client, factory, roster, member, path
):
    entry = await factory.get_record(RosterEntry)
    await mark_no_supported_phone(admin_client, EMAIL)
    await mark_no_supported_phone(admin_client, member.email)

    await admin_client.delete(path.format(entry=entry, roster=roster))

    assert (await factory.get_record(UnsupportedPhone)).email == member.email

import pytest

from hushblock.organisations.models import Organisation
from tests.support.responses import get_error

NEW_ORGANISATION = {"name": "The Larsens", "type": "family", "timezone": "Europe/Oslo"}


@pytest.fixture
def set_creators(settings, monkeypatch):
    return lambda *creators: monkeypatch.setattr(settings, "organisation_creators", creators)


async def test_listed_creator_becomes_the_administrator(account_client, account, set_creators):
    set_creators(account.email.upper())

    membership = (await account_client.post("/organisations", json=NEW_ORGANISATION)).json()

    assert (membership["role"], membership["organisation"]["name"]) == ("admin", "The Larsens")


async def test_wildcard_lets_any_account_create_an_organisation(account_client, set_creators):
    set_creators("*")

    response = await account_client.post("/organisations", json=NEW_ORGANISATION)

    assert response.status_code == 200


async def test_unlisted_account_cannot_create_an_organisation(account_client):
    response = await account_client.post("/organisations", json=NEW_ORGANISATION)

    assert get_error(response) == (403, "organisation_creation_not_allowed")


async def test_member_cannot_create_a_second_organisation(member_client, factory, set_creators):
    set_creators("*")

    response = await member_client.post("/organisations", json=NEW_ORGANISATION)

    assert get_error(response) == (409, "already_member")
    assert await factory.list_records(Organisation, name="The Larsens") == []


async def test_update_changes_only_the_given_fields(admin_client):
    original = (await admin_client.get("/admin/organisation")).json()
    changes = {"timezone": "Asia/Kolkata", "retentionMonths": 6}

    await admin_client.patch("/admin/organisation", json=changes)

    assert (await admin_client.get("/admin/organisation")).json() == original | changes


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("name", " ", "Fill in this field."),
        ("timezone", "../etc/passwd", "Choose a timezone like Europe/London."),
        ("retentionMonths", 0, "Enter 1 or more."),
        ("retentionMonths", 121, "Enter 120 or less."),
    ],
)
async def test_invalid_update_is_explained_at_the_field(
    admin_client, field, value, expected_message
):
    response = await admin_client.patch("/admin/organisation", json={field: value})

    assert response.json()["fields"] == {field: expected_message}


async def test_regenerated_invite_code_is_accepted(admin_client, account_client):
    new_code = (await admin_client.post("/admin/organisation/invite-code")).json()["inviteCode"]

    response = await account_client.post("/join", json={"inviteCode": new_code})

    assert response.status_code == 200


async def test_regenerating_revokes_the_old_invite_code(admin_client, account_client, organisation):
    await admin_client.post("/admin/organisation/invite-code")

    response = await account_client.post("/join", json={"inviteCode": organisation.invite_code})

    assert response.status_code == 404


async def test_setup_progress_reports_the_completed_steps(admin_client, member, block):
    response = await admin_client.get("/admin/organisation")

    assert response.json()["setup"] == {"hasBlock": True, "hasOtherMember": True, "hasLock": False}


async def test_setup_progress_ignores_other_organisations(
    other_admin_client, factory, device, block
):
    await factory.create_lock_session(device, block)

    response = await other_admin_client.get("/admin/organisation")

    assert set(response.json()["setup"].values()) == {False}

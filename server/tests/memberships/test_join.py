import asyncio

import pytest

from hushblock.members.models import Member
from tests.support.responses import get_error

JOIN_PATHS = ["/join", "/join/preview"]


async def submit_invite_code(client, invite_code, path="/join"):
    return await client.post(path, json={"inviteCode": invite_code})


async def test_preview_names_the_organisation_without_joining(
    account_client, organisation, factory
):
    response = await submit_invite_code(account_client, organisation.invite_code, "/join/preview")

    assert response.json() == {"organisationName": "Riverside School", "organisationType": "school"}
    assert await factory.list_records(Member) == []


async def test_join_creates_an_ordinary_member(account_client, account, organisation, factory):
    await submit_invite_code(account_client, organisation.invite_code)

    member = await factory.get_record(Member, organisation_id=organisation.id)
    assert (member.email, member.display_name, member.role) == (
        account.email,
        "Noah Silva",
        "member",
    )


@pytest.mark.parametrize("invite_code", ["k7mq4xp2", " K7MQ 4XP2\n", "K7MQ-4XP2"])
async def test_join_ignores_case_spaces_and_hyphens(account_client, factory, invite_code):
    await factory.create_organisation(invite_code="K7MQ4XP2")

    response = await submit_invite_code(account_client, invite_code)

    assert response.status_code == 200


@pytest.mark.parametrize("path", JOIN_PATHS)
@pytest.mark.parametrize("invite_code", ["OOOOOOOO", "", "%", "\0"])
async def test_unknown_code_is_not_recognised(account_client, organisation, path, invite_code):
    response = await submit_invite_code(account_client, invite_code, path)

    assert get_error(response) == (404, "invite_code_not_found")


async def test_joining_again_keeps_the_role(admin_client, organisation):
    response = await submit_invite_code(admin_client, organisation.invite_code)

    assert response.json()["role"] == "admin"


async def test_member_cannot_join_a_second_organisation(member_client, other_organisation):
    response = await submit_invite_code(member_client, other_organisation.invite_code)

    assert get_error(response) == (409, "already_member")


async def test_removed_member_cannot_rejoin(removed_member_client, organisation):
    response = await submit_invite_code(removed_member_client, organisation.invite_code)

    assert get_error(response) == (409, "rejoin_not_allowed")


async def test_concurrent_joins_return_one_membership(account_client, organisation, factory):
    responses = await asyncio.gather(
        *(submit_invite_code(account_client, organisation.invite_code) for _ in range(8))
    )

    member = await factory.get_record(Member)
    assert {response.json()["memberId"] for response in responses} == {str(member.id)}


async def test_one_of_concurrent_joins_to_different_organisations_succeeds(account_client, factory):
    invite_codes = [(await factory.create_organisation()).invite_code for _ in range(4)]

    responses = await asyncio.gather(
        *(submit_invite_code(account_client, invite_code) for invite_code in invite_codes)
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.parametrize("path", JOIN_PATHS)
async def test_account_is_limited_to_ten_wrong_codes(account_client, organisation, path):
    for _ in range(10):
        await submit_invite_code(account_client, "OOOOOOOO", path)

    response = await submit_invite_code(account_client, organisation.invite_code, path)

    assert get_error(response) == (429, "rate_limited")


async def test_correct_code_does_not_reset_the_limit(account_client, organisation):
    for _ in range(10):
        await submit_invite_code(account_client, organisation.invite_code)
        await submit_invite_code(account_client, "OOOOOOOO")

    response = await submit_invite_code(account_client, "OOOOOOOO")

    assert response.status_code == 429


async def test_wrong_codes_do_not_limit_another_account(
    account_client, member_client, organisation
):
    for _ in range(11):
        await submit_invite_code(member_client, "OOOOOOOO")

    response = await submit_invite_code(account_client, organisation.invite_code)

    assert response.status_code == 200

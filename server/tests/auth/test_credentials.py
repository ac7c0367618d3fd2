import pytest
from pydantic import SecretStr

from hushblock.auth.cookies import CSRF_COOKIE, CSRF_HEADER, SESSION_COOKIE
from hushblock.auth.tokens import Audience, encode_access_token
from tests.support.clock import FAR_FUTURE
from tests.support.responses import get_error


@pytest.mark.parametrize("authorization", ["Bearer", "Bearer a.b.c", "Bearer hbd_x", "Basic YTpi"])
async def test_malformed_credential_is_401(anonymous_client, authorization):
    headers = {"Authorization": authorization}

    response = await anonymous_client.get("/releases/pending", headers=headers)

    assert get_error(response) == (401, "invalid_token")


async def test_token_signed_with_another_key_is_401(create_client, factory, settings, account):
    other_settings = settings.model_copy(update={"secret_key": SecretStr("x" * 32)})
    auth_session = await factory.create_auth_session(account.id)
    token = encode_access_token(other_settings, auth_session, Audience.APP, FAR_FUTURE)

    response = await create_client(token).get("/me")

    assert get_error(response) == (401, "invalid_token")


async def test_panel_cookie_is_not_a_bearer_token(create_client, panel_client):
    response = await create_client(panel_client.cookies[SESSION_COOKIE]).get("/me")

    assert get_error(response) == (401, "invalid_token")


async def test_panel_writes_with_its_csrf_token(panel_client):
    response = await panel_client.post("/admin/organisation/invite-code")

    assert response.status_code == 200


async def test_panel_cannot_write_without_the_csrf_header(panel_client):
    del panel_client.headers[CSRF_HEADER]

    response = await panel_client.post("/admin/organisation/invite-code")

    assert get_error(response) == (403, "csrf_failed")


async def test_csrf_token_is_bound_to_the_sign_in(panel_client):
    panel_client.cookies[CSRF_COOKIE] = panel_client.headers[CSRF_HEADER] = "matching-value"

    response = await panel_client.post("/admin/organisation/invite-code")

    assert get_error(response) == (403, "csrf_failed")


async def test_panel_sign_out_revokes_a_copy_of_the_cookie(panel_client, anonymous_client):
    anonymous_client.cookies[SESSION_COOKIE] = panel_client.cookies[SESSION_COOKIE]

    await panel_client.post("/auth/panel-sign-out")

    assert (await anonymous_client.get("/me")).status_code == 401


async def test_role_change_applies_to_an_existing_token(admin_client, admin, factory):
    await factory.update_record(admin, role="member")

    response = await admin_client.get("/admin/organisation")

    assert get_error(response) == (403, "role_required")


async def test_active_membership_takes_precedence_over_a_removed_one(
    removed_member_client, other_organisation
):
    await removed_member_client.post("/join", json={"inviteCode": other_organisation.invite_code})

    response = await removed_member_client.get("/blocks/checks")

    assert response.status_code == 200

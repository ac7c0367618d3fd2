import asyncio

import pytest

from tests.support.responses import get_error
from tests.support.sign_in import build_token_request


@pytest.fixture
async def token_request(sign_in_page, member):
    return build_token_request(await sign_in_page.sign_in_with_code(member.email))


@pytest.fixture
async def tokens(anonymous_client, token_request):
    return (await anonymous_client.post("/auth/token", json=token_request)).json()


async def refresh_tokens(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def sign_out(client, tokens, device):
    body = {"refreshToken": tokens["refreshToken"], "deviceId": str(device.id)}
    return await client.post("/auth/sign-out", json=body)


async def test_access_token_identifies_the_account(create_client, tokens, member):
    response = await create_client(tokens["accessToken"]).get("/me")

    assert response.json()["account"]["email"] == member.email


async def test_access_token_expires_after_fifteen_minutes(create_client, tokens, clock):
    clock.advance_time(minutes=15)

    response = await create_client(tokens["accessToken"]).get("/me")

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("overrides", [{"codeVerifier": "x" * 43}, {"redirectUri": "other://app"}])
async def test_authorization_code_is_bound_to_its_request(
    anonymous_client, token_request, overrides
):
    response = await anonymous_client.post("/auth/token", json=token_request | overrides)

    assert get_error(response) == (401, "invalid_token")


async def test_authorization_code_expires_after_two_minutes(anonymous_client, token_request, clock):
    clock.advance_time(minutes=2)

    response = await anonymous_client.post("/auth/token", json=token_request)

    assert response.status_code == 401


async def test_authorization_code_works_once(anonymous_client, token_request):
    responses = await asyncio.gather(
        *(anonymous_client.post("/auth/token", json=token_request) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_refresh_replaces_an_expired_access_token(create_client, tokens, clock):
    clock.advance_time(days=1)

    new_tokens = (await refresh_tokens(create_client(), tokens)).json()

    assert (await create_client(new_tokens["accessToken"]).get("/me")).status_code == 200


async def test_refresh_can_be_repeated_after_a_lost_response(anonymous_client, tokens):
    await refresh_tokens(anonymous_client, tokens)

    response = await refresh_tokens(anonymous_client, tokens)

    assert response.status_code == 200


async def test_refresh_token_is_revoked_once_its_successor_is_used(anonymous_client, tokens):
    next_tokens = (await refresh_tokens(anonymous_client, tokens)).json()
    await refresh_tokens(anonymous_client, next_tokens)

    response = await refresh_tokens(anonymous_client, tokens)

    assert get_error(response) == (401, "invalid_token")


async def test_concurrent_refreshes_return_one_successor(anonymous_client, tokens):
    responses = await asyncio.gather(*(refresh_tokens(anonymous_client, tokens) for _ in range(8)))

    [successor] = {response.json()["refreshToken"] for response in responses}
    assert successor != tokens["refreshToken"]


async def test_unused_refresh_token_expires_after_120_days(anonymous_client, tokens, clock):
    clock.advance_time(days=120)

    response = await refresh_tokens(anonymous_client, tokens)

    assert response.status_code == 401


async def test_refresh_extends_the_sign_in(anonymous_client, tokens, clock):
    clock.advance_time(days=100)
    next_tokens = (await refresh_tokens(anonymous_client, tokens)).json()
    clock.advance_time(days=100)

    response = await refresh_tokens(anonymous_client, next_tokens)

    assert response.status_code == 200


async def test_sign_out_revokes_all_three_tokens(create_client, tokens, device, device_client):
    await sign_out(create_client(), tokens, device)

    assert (await create_client(tokens["accessToken"]).get("/me")).status_code == 401
    assert (await refresh_tokens(create_client(), tokens)).status_code == 401
    assert (await device_client.get("/releases/pending")).status_code == 401


async def test_sign_out_keeps_another_members_device_token(create_client, tokens, factory, admin):
    admin_device = await factory.create_device(admin)
    admin_device_client = create_client(await factory.create_device_token(admin_device))

    await sign_out(create_client(), tokens, admin_device)

    assert (await admin_device_client.get("/releases/pending")).status_code == 200


async def test_sign_out_is_idempotent(anonymous_client, tokens, device):
    await sign_out(anonymous_client, tokens, device)

    response = await sign_out(anonymous_client, tokens, device)

    assert response.status_code == 204

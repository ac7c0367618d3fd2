import pytest

from hushblock.auth.jobs import delete_expired_records
from hushblock.auth.models import AuthorizationCode, AuthSession, EmailVerification, SignInCode
from hushblock.rate_limits.models import RateLimitCounter
from tests.support.sign_in import build_token_request

EXPIRING_MODELS = [SignInCode, EmailVerification, AuthorizationCode, AuthSession, RateLimitCounter]


@pytest.fixture(autouse=True)
async def expiring_records(sign_in_page, anonymous_client):
    token_request = build_token_request(await sign_in_page.sign_up())
    await anonymous_client.post("/auth/token", json=token_request)
    await sign_in_page.sign_in_with_code()
    await sign_in_page.fetch_verification_token(is_password_reset=True)
    await sign_in_page.request_code()


async def list_models_with_records(factory):
    return [model for model in EXPIRING_MODELS if await factory.list_records(model)]


async def test_unexpired_records_are_kept(run_job_function, factory):
    await run_job_function(delete_expired_records)

    assert await list_models_with_records(factory) == EXPIRING_MODELS


async def test_expired_records_are_deleted(run_job_function, factory, clock):
    clock.advance_time(days=120)

    await run_job_function(delete_expired_records)

    assert await list_models_with_records(factory) == []

import asyncio
import os
from collections import Counter

from hushblock.rate_limits.models import RateLimitCounter
from hushblock.sign_in.flow import IP_ADDRESS_LIMIT
from tests.support.sign_in import EMAIL, PASSWORD, get_alert_text

SCHOOL_SIZE = 1500
# Set SIGN_UP_COUNT=1500 to sign up the whole school instead of a sample.
SIGN_UP_COUNT = int(os.environ.get("SIGN_UP_COUNT", "100"))
CONCURRENT_SIGN_INS = 30


async def request_codes(sign_in_page, request_count):
    for _ in range(request_count):
        await sign_in_page.request_code()


async def test_sixth_unused_code_is_refused_with_the_waiting_time(sign_in_page, clock):
    await request_codes(sign_in_page, 5)
    clock.advance_time(minutes=3)

    response = await sign_in_page.submit_form("send-code", email=EMAIL)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "720")
    assert get_alert_text(response) == "Too many attempts. Try again in 12 minutes."


async def test_code_limit_resets_after_fifteen_minutes(sign_in_page, clock):
    await request_codes(sign_in_page, 5)
    clock.advance_time(minutes=15)

    response = await sign_in_page.submit_form("send-code", email=EMAIL)

    assert response.status_code == 200


async def test_email_address_gets_twenty_unused_codes_a_day(sign_in_page, clock):
    for _ in range(4):
        await request_codes(sign_in_page, 5)
        clock.advance_time(hours=1)

    response = await sign_in_page.submit_form("send-code", email=EMAIL)

    assert get_alert_text(response) == "Too many attempts. Try again in 20 hours."


async def test_successful_sign_ins_are_not_limited(sign_in_page, factory):
    await factory.create_account(EMAIL)

    responses = [await sign_in_page.sign_in_with_code() for _ in range(6)]

    assert {response.status_code for response in responses} == {303}


async def test_only_ten_concurrent_password_guesses_are_checked(sign_in_page):
    responses = await asyncio.gather(*(sign_in_page.submit_password("guess") for _ in range(15)))

    assert Counter(response.status_code for response in responses) == {422: 10, 429: 5}


async def test_correct_password_is_refused_after_ten_wrong_ones(sign_in_page):
    await sign_in_page.sign_up(password=PASSWORD)
    await asyncio.gather(*(sign_in_page.submit_password("guess") for _ in range(10)))

    response = await sign_in_page.submit_password(PASSWORD)

    assert response.status_code == 429


async def test_ip_address_limit_applies_across_email_addresses(sign_in_page, factory):
    await sign_in_page.request_code()
    counter = await factory.get_record(RateLimitCounter, limit_name=IP_ADDRESS_LIMIT.name)
    await factory.update_record(counter, attempt_count=IP_ADDRESS_LIMIT.max_attempts)

    response = await sign_in_page.submit_form("send-code", email="noah@example.com")

    assert response.status_code == 429


async def test_whole_school_signs_up_from_one_ip_address(sign_in_page, factory):
    semaphore = asyncio.Semaphore(CONCURRENT_SIGN_INS)

    async def sign_up_student(index):
        async with semaphore:
            return (await sign_in_page.sign_up(f"student{index}@example.com")).status_code

    status_codes = await asyncio.gather(*map(sign_up_student, range(SIGN_UP_COUNT)))

    counter = await factory.get_record(RateLimitCounter, limit_name=IP_ADDRESS_LIMIT.name)
    assert Counter(status_codes) == {303: SIGN_UP_COUNT}
    assert counter.attempt_count / SIGN_UP_COUNT * SCHOOL_SIZE <= IP_ADDRESS_LIMIT.max_attempts

import asyncio

import pytest

from hushblock.auth.models import SignInCode
from tests.support.sign_in import EMAIL, build_wrong_code, get_alert_text


@pytest.fixture(autouse=True)
async def existing_account(factory):
    return await factory.create_account(EMAIL)


async def test_correct_code_redirects_to_the_app(sign_in_page):
    response = await sign_in_page.sign_in_with_code()

    assert response.headers["Location"].startswith("hushblock://sign-in?code=")


async def test_mail_has_the_code_in_its_subject_and_html(sign_in_page, inbox):
    code = await sign_in_page.request_code()

    [message] = inbox.list_messages(EMAIL)
    assert message["Subject"] == f"{code} is your Hushblock sign-in code"
    assert f">{code}<" in message.get_body("html").get_content()


async def test_code_is_stored_hashed(sign_in_page, factory):
    code = await sign_in_page.request_code()

    stored_code = await factory.get_record(SignInCode)
    assert code not in stored_code.model_dump().values()


async def test_email_address_is_trimmed_and_lower_cased(sign_in_page, inbox):
    await sign_in_page.submit_form("send-code", email="  Maya@Example.COM ")

    assert len(inbox.list_messages(EMAIL)) == 1


@pytest.mark.parametrize(
    "email", ["", "maya", "maya@example", "a\0@example.com", f"{EMAIL}\r\nBcc: b@example.com"]
)
async def test_invalid_email_address_is_explained_and_sends_nothing(sign_in_page, inbox, email):
    response = await sign_in_page.submit_form("send-code", email=email)

    assert get_alert_text(response) == "Enter an email address like name@example.com."
    assert inbox.messages == []


@pytest.mark.parametrize("separator", [" ", "-", "\N{NO-BREAK SPACE}"])
async def test_code_is_accepted_with_a_separator(sign_in_page, separator):
    code = await sign_in_page.request_code()

    response = await sign_in_page.submit_code(f" {code[:3]}{separator}{code[3:]} ")

    assert response.status_code == 303


async def test_incomplete_code_is_explained(sign_in_page):
    response = await sign_in_page.submit_code("123")

    assert get_alert_text(response) == "Enter the 6 digits from the email."


async def test_wrong_code_is_refused(sign_in_page):
    code = await sign_in_page.request_code()

    response = await sign_in_page.submit_code(build_wrong_code(code))

    assert get_alert_text(response) == "That code isn't right. Check the newest email."


async def test_code_expires_after_ten_minutes(sign_in_page, clock):
    code = await sign_in_page.request_code()
    clock.advance_time(minutes=10)

    response = await sign_in_page.submit_code(code)

    assert get_alert_text(response) == "That code has expired. Send a new one."


async def test_code_works_once_when_submitted_concurrently(sign_in_page):
    code = await sign_in_page.request_code()

    responses = await asyncio.gather(*(sign_in_page.submit_code(code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [303, 422, 422, 422]


async def test_code_does_not_work_for_another_email_address(sign_in_page):
    code = await sign_in_page.request_code("noah@example.com")

    response = await sign_in_page.submit_code(code, EMAIL)

    assert response.status_code == 422


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 303), (5, 422)])
async def test_code_allows_five_attempts(sign_in_page, wrong_attempt_count, expected_status):
    code = await sign_in_page.request_code()
    await asyncio.gather(
        *(sign_in_page.submit_code(build_wrong_code(code)) for _ in range(wrong_attempt_count))
    )

    response = await sign_in_page.submit_code(code)

    assert response.status_code == expected_status


async def test_resent_code_works_after_too_many_attempts(sign_in_page, inbox):
    wrong_code = build_wrong_code(await sign_in_page.request_code())
    for _ in range(5):
        await sign_in_page.submit_code(wrong_code)
    await sign_in_page.submit_form("resend-code", email=EMAIL)

    response = await sign_in_page.submit_code(inbox.get_sign_in_code(EMAIL))

    assert response.status_code == 303

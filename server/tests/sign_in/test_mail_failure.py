import pytest

from hushblock.mail.service import MailDeliveryError, send_mail
from tests.support.network import find_free_port
from tests.support.sign_in import EMAIL, get_alert_text

SMTP_REFUSAL = "451 Try again later"


async def test_unreachable_smtp_server_is_explained(sign_in_page, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_port", find_free_port())

    response = await sign_in_page.submit_form("send-code", email=EMAIL)

    assert response.status_code == 503
    assert get_alert_text(response).startswith("We couldn't send the email.")


async def test_failed_resend_keeps_the_previous_code_valid(sign_in_page, inbox, factory):
    await factory.create_account(EMAIL)
    code = await sign_in_page.request_code()
    inbox.smtp_reply = SMTP_REFUSAL
    await sign_in_page.submit_form("resend-code", email=EMAIL)

    response = await sign_in_page.submit_code(code)

    assert response.status_code == 303


async def test_retries_during_an_outage_do_not_count_against_the_limit(sign_in_page, inbox):
    inbox.smtp_reply = SMTP_REFUSAL
    for _ in range(6):
        await sign_in_page.submit_form("send-code", email=EMAIL)
    inbox.reset_state()

    response = await sign_in_page.submit_form("send-code", email=EMAIL)

    assert response.status_code == 200


async def test_mail_is_not_sent_in_clear_text_when_starttls_is_unavailable(settings, inbox):
    starttls_settings = settings.model_copy(update={"smtp_security": "starttls"})

    with pytest.raises(MailDeliveryError):
        await send_mail(starttls_settings, EMAIL, "Subject", "account_deleted")

    assert inbox.messages == []

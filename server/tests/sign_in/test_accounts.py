import pytest

from hushblock.auth.models import Account
from tests.support.sign_in import EMAIL, PASSWORD, get_alert_text

NEW_PASSWORD = "another long password"


async def test_new_account_stores_its_normalised_name(sign_in_page, factory):
    await sign_in_page.sign_up(display_name="  Zoe\u0308   O'Neill ")

    account = await factory.get_record(Account, email=EMAIL)
    assert account.display_name == "Zoë O'Neill"


@pytest.mark.parametrize(
    ("form", "expected_alert"),
    [
        ({"display_name": "   "}, "Fill in this field."),
        ({"display_name": "x" * 81}, "Use at most 80 characters."),
        ({"display_name": "Ma\0ya"}, "Remove the hidden control characters from this text."),
        ({"password": "short"}, "Use at least 8 characters."),
    ],
)
async def test_invalid_new_account_is_explained(sign_in_page, factory, form, expected_alert):
    response = await sign_in_page.sign_up(**form)

    assert get_alert_text(response) == expected_alert
    assert await factory.list_records(Account) == []


async def test_new_account_can_be_corrected_without_another_code(sign_in_page):
    token = await sign_in_page.fetch_verification_token()
    await sign_in_page.submit_form("account", verification_token=token, display_name="")

    response = await sign_in_page.submit_form("account", verification_token=token, display_name="M")

    assert response.status_code == 303


async def test_new_account_gets_the_verified_address_not_the_submitted_one(sign_in_page, factory):
    token = await sign_in_page.fetch_verification_token(EMAIL)

    await sign_in_page.submit_form(
        "account", verification_token=token, display_name="Maya", email="head@example.com"
    )

    assert (await factory.get_record(Account)).email == EMAIL


async def test_verification_token_expires_after_thirty_minutes(sign_in_page, clock):
    token = await sign_in_page.fetch_verification_token()
    clock.advance_time(minutes=30)

    response = await sign_in_page.submit_form("account", verification_token=token, display_name="M")

    assert get_alert_text(response).startswith("That sign-in has expired.")


async def test_verification_token_works_once(sign_in_page):
    token = await sign_in_page.fetch_verification_token()
    await sign_in_page.submit_form("account", verification_token=token, display_name="Maya")

    response = await sign_in_page.submit_form(
        "new-password", verification_token=token, password=PASSWORD
    )

    assert response.status_code == 400


async def test_password_is_stored_as_an_argon2_hash(sign_in_page, factory):
    await sign_in_page.sign_up(password=PASSWORD)

    assert (await factory.get_record(Account)).password_hash.startswith("$argon2id$")


@pytest.mark.parametrize(("password", "expected_status"), [(PASSWORD, 303), ("incorrect", 422)])
async def test_only_the_chosen_password_signs_in(sign_in_page, password, expected_status):
    await sign_in_page.sign_up(password=PASSWORD)

    response = await sign_in_page.submit_password(password)

    assert response.status_code == expected_status


@pytest.mark.parametrize("password", ["", PASSWORD])
async def test_account_without_a_password_accepts_none(sign_in_page, password):
    await sign_in_page.sign_up(password="")

    response = await sign_in_page.submit_password(password)

    assert response.status_code == 422


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 303), (PASSWORD, 422)])
async def test_reset_replaces_the_password(sign_in_page, password, expected_status):
    await sign_in_page.sign_up(password=PASSWORD)
    await sign_in_page.reset_password(NEW_PASSWORD)

    response = await sign_in_page.submit_password(password)

    assert response.status_code == expected_status


async def test_reset_signs_out_other_devices(sign_in_page, factory, create_client):
    account = await factory.create_account(EMAIL)
    other_device_client = create_client(await factory.create_access_token(account.id))

    await sign_in_page.reset_password(NEW_PASSWORD)

    assert (await other_device_client.get("/me")).status_code == 401


async def test_reset_keeps_the_device_token_valid(
    sign_in_page, factory, create_client, organisation
):
    device = await factory.create_device(await factory.create_member(organisation, email=EMAIL))
    device_client = create_client(await factory.create_device_token(device))

    await sign_in_page.reset_password(NEW_PASSWORD)

    assert (await device_client.get("/releases/pending")).status_code == 200


@pytest.mark.parametrize("step", ["send-code", "reset-password", "use-password", "password"])
async def test_page_does_not_reveal_whether_an_account_exists(sign_in_page, step):
    form = {"email": EMAIL, "password": "incorrect"}
    response_without_account = await sign_in_page.submit_form(step, **form)
    await sign_in_page.sign_up(password=PASSWORD)

    response_with_account = await sign_in_page.submit_form(step, **form)

    assert response_with_account.status_code == response_without_account.status_code
    assert response_with_account.text == response_without_account.text

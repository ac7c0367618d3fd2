import pytest
from pydantic import HttpUrl

from tests.support.sign_in import EMAIL, SignInPage


@pytest.fixture
def panel_sign_in_page(anonymous_client, inbox):
    return SignInPage(anonymous_client, inbox, query={})


def get_session_cookie_attributes(response):
    cookies = response.headers.get_list("Set-Cookie")
    [session_cookie] = [cookie for cookie in cookies if cookie.startswith("hushblock_session=")]
    return set(session_cookie.split("; "))


async def test_panel_sign_in_redirects_to_the_panel(panel_sign_in_page):
    response = await panel_sign_in_page.sign_up()

    assert response.headers["Location"] == "/panel/"


async def test_panel_cookie_identifies_the_account(panel_sign_in_page):
    await panel_sign_in_page.sign_up()

    response = await panel_sign_in_page.client.get("/me")

    assert response.json()["account"]["email"] == EMAIL


async def test_panel_cookie_expires_after_fourteen_days(panel_sign_in_page, clock):
    await panel_sign_in_page.sign_up()
    clock.advance_time(days=14)

    response = await panel_sign_in_page.client.get("/me")

    assert response.status_code == 401


async def test_panel_cookie_is_http_only_and_same_site(panel_sign_in_page):
    response = await panel_sign_in_page.sign_up()

    assert {"HttpOnly", "SameSite=lax"} <= get_session_cookie_attributes(response)


async def test_panel_cookie_is_secure_behind_https(panel_sign_in_page, settings, monkeypatch):
    monkeypatch.setattr(settings, "public_url", HttpUrl("https://hushblock.example"))

    response = await panel_sign_in_page.sign_up()

    assert "Secure" in get_session_cookie_attributes(response)

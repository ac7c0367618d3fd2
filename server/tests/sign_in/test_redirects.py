import pytest
from pydantic import HttpUrl

from tests.support.sign_in import APP_QUERY, EMAIL, SignInPage, get_redirect_parameters


@pytest.fixture
def panel_sign_in_page(anonymous_client, inbox):
    return SignInPage(anonymous_client, inbox, query={})


def get_session_cookie_attributes(response):
    cookies = response.headers.get_list("Set-Cookie")
    [session_cookie] = [cookie for cookie in cookies if cookie.startswith("hushblock_session=")]
    return set(session_cookie.split("; "))


async def test_app_gets_its_state_back(sign_in_page):
    response = await sign_in_page.sign_up()

    assert get_redirect_parameters(response)["state"] == APP_QUERY["state"]


async def test_app_sign_in_leaves_no_cookie_in_the_browser(sign_in_page):
    response = await sign_in_page.sign_up()

    assert "Set-Cookie" not in response.headers


async def test_other_oauth_parameters_are_ignored(anonymous_client):
    query = {**APP_QUERY, "client_id": "app", "response_type": "code"}

    response = await anonymous_client.get("/auth/sign-in", params=query)

    assert response.status_code == 200


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize(
    "overrides",
    [
        {"redirect_uri": "https://other.example/callback"},
        {"redirect_uri": "hushblock://sign-in.other.example"},
        {"redirect_uri": ""},
        {"code_challenge": ""},
        {"code_challenge_method": "plain"},
        {"state": ""},
    ],
)
async def test_invalid_authorization_request_shows_no_form(anonymous_client, method, overrides):
    response = await anonymous_client.request(
        method, "/auth/sign-in/password", params=APP_QUERY | overrides, data={"email": EMAIL}
    )

    assert response.status_code == 400
    assert "<form" not in response.text


async def test_form_from_another_site_is_refused(sign_in_page):
    sign_in_page.client.headers["Sec-Fetch-Site"] = "cross-site"

    response = await sign_in_page.submit_form("send-code", email=EMAIL)

    assert response.status_code == 400


async def test_typed_text_is_escaped_in_the_page(sign_in_page):
    response = await sign_in_page.submit_form("use-password", email='"><b>bold</b>')

    assert 'value="&#34;&gt;&lt;b&gt;bold&lt;/b&gt;"' in response.text
    assert "<b>" not in response.text


async def test_panel_sign_in_redirects_to_the_panel(panel_sign_in_page):
    response = await panel_sign_in_page.sign_up()

    assert response.headers["Location"] == "/panel/"


async def test_panel_cookie_identifies_the_account(panel_sign_in_page):
    await panel_sign_in_page.sign_up()

    response = await panel_sign_in_page.client.get("/me")

    assert response.json()["account"]["email"] == EMAIL


async def test_panel_cookie_is_http_only_and_same_site(panel_sign_in_page):
    response = await panel_sign_in_page.sign_up()

    assert {"HttpOnly", "SameSite=lax"} <= get_session_cookie_attributes(response)


async def test_panel_cookie_is_secure_behind_https(panel_sign_in_page, settings, monkeypatch):
    monkeypatch.setattr(settings, "public_url", HttpUrl("https://hushblock.example"))

    response = await panel_sign_in_page.sign_up()

    assert "Secure" in get_session_cookie_attributes(response)

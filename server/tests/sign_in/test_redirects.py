import pytest

from tests.support.sign_in import APP_QUERY, EMAIL, get_redirect_parameters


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

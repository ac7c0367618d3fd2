import pytest
from pydantic import HttpUrl

from tests.pages.helpers import PREVIEW_ORIGIN


@pytest.mark.parametrize("path", ["/auth/sign-in", "/panel/"])
async def test_page_sends_security_headers(fetch_page, path):
    headers = (await fetch_page(path, public_url=HttpUrl("https://hushblock.example"))).headers

    assert headers["Content-Security-Policy"].startswith("default-src 'self';")
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["Strict-Transport-Security"] == "max-age=31536000"
    assert headers["X-Content-Type-Options"] == "nosniff"


async def test_sign_in_form_may_redirect_only_to_the_app(fetch_page):
    redirect_uris = ["hushblock://sign-in", f"{PREVIEW_ORIGIN}/callback"]

    response = await fetch_page("/auth/sign-in", app_redirect_uris=redirect_uris)

    directives = response.headers["Content-Security-Policy"].split("; ")
    assert f"form-action 'self' hushblock: {PREVIEW_ORIGIN}" in directives


@pytest.mark.parametrize(
    ("cors_origins", "expected_header"), [([], None), ([PREVIEW_ORIGIN], PREVIEW_ORIGIN)]
)
async def test_only_a_listed_origin_may_read_responses(fetch_page, cors_origins, expected_header):
    response = await fetch_page("/me", cors_origins=cors_origins)

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header

import pytest
from httpx import ASGITransport, AsyncClient
from pydantic import HttpUrl

from hushblock.app import create_app
from tests.support.responses import get_error

INDEX_HTML = "<!doctype html><title>Panel</title>"
PREVIEW_ORIGIN = "http://localhost:8082"


@pytest.fixture
def panel_directory(tmp_path):
    (tmp_path / "assets").mkdir()
    (tmp_path / "assets" / "index-abc.js").write_text("console.log(1);" * 100)
    (tmp_path / "index.html").write_text(INDEX_HTML)
    return tmp_path


@pytest.fixture
def fetch_page(settings, panel_directory):
    async def fetch_with_settings(path, **overrides):
        overrides = {"panel_directory": panel_directory, **overrides}
        transport = ASGITransport(create_app(settings.model_copy(update=overrides)))
        async with AsyncClient(transport=transport, base_url="http://localhost") as client:
            return await client.get(path, headers={"Accept": "text/html", "Origin": PREVIEW_ORIGIN})

    return fetch_with_settings


async def test_root_redirects_to_the_panel(fetch_page):
    assert (await fetch_page("/")).headers["Location"] == "/panel/"


@pytest.mark.parametrize("path", ["/panel/", "/panel/live-locks"])
async def test_panel_route_gets_the_index_page_with_revalidation(fetch_page, path):
    response = await fetch_page(path)

    assert (response.text, response.headers["Cache-Control"]) == (INDEX_HTML, "no-cache")


async def test_panel_asset_is_compressed_and_immutable(fetch_page):
    response = await fetch_page("/panel/assets/index-abc.js")

    assert response.headers["Content-Encoding"] == "gzip"
    assert "immutable" in response.headers["Cache-Control"]


async def test_missing_asset_is_not_cached(fetch_page):
    response = await fetch_page("/panel/assets/index-old.js")

    assert (response.status_code, response.headers["Cache-Control"]) == (404, "no-cache")


async def test_missing_panel_build_is_explained(fetch_page, tmp_path):
    response = await fetch_page("/panel/", panel_directory=tmp_path / "missing")

    assert get_error(response) == (404, "panel_not_built")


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

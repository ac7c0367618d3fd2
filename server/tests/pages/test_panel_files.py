import pytest

from tests.pages.helpers import INDEX_HTML
from tests.support.responses import get_error


async def test_root_redirects_to_the_panel(fetch_page):
    assert (await fetch_page("/")).headers["Location"] == "/panel/"


@pytest.mark.parametrize("path", ["/panel/", "/panel/live-locks"])
async def test_panel_route_gets_the_index_page_with_revalidation(fetch_page, path):
    response = await fetch_page(path)

    assert (response.text, response.headers["Cache-Control"]) == (INDEX_HTML, "no-cache")


async def test_panel_asset_is_compressed(fetch_page):
    response = await fetch_page("/panel/assets/index-abc.js")

    assert response.headers["Content-Encoding"] == "gzip"


async def test_panel_asset_is_cached_as_immutable(fetch_page):
    response = await fetch_page("/panel/assets/index-abc.js")

    assert "immutable" in response.headers["Cache-Control"]


async def test_missing_asset_is_not_cached(fetch_page):
    response = await fetch_page("/panel/assets/index-old.js")

    assert (response.status_code, response.headers["Cache-Control"]) == (404, "no-cache")


async def test_missing_panel_build_is_explained(fetch_page, tmp_path):
    response = await fetch_page("/panel/", panel_directory=tmp_path / "missing")

    assert get_error(response) == (404, "panel_not_built")

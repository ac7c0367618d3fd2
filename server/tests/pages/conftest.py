import pytest
from httpx import ASGITransport, AsyncClient

from hushblock.app import create_app
from tests.pages.helpers import INDEX_HTML, PREVIEW_ORIGIN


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

"""Serves the built administrator's panel."""

from http import HTTPStatus
from pathlib import Path

from fastapi import Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.responses import RedirectResponse
from fastapi.staticfiles import StaticFiles

from hushblock.error_handlers import register_error_handlers
from hushblock.errors import ApiError
from hushblock.middleware.default_headers import DefaultHeadersMiddleware
from hushblock.security_headers import BASE_CONTENT_SECURITY_POLICY, ONE_YEAR_SECONDS

PANEL_PATH = "/panel"

PAGE_HEADERS = {
    "Cache-Control": "no-cache",
    # Mantine writes its theme into <style> elements.
    "Content-Security-Policy": (
        f"{BASE_CONTENT_SECURITY_POLICY}; form-action 'self'; img-src 'self' data:; "
        "style-src 'self' 'unsafe-inline'"
    ),
}
# Vite puts a content hash in each asset's file name.
ASSET_HEADERS = {"Cache-Control": f"public, max-age={ONE_YEAR_SECONDS}, immutable"}


def mount_panel(app: FastAPI, directory: Path) -> None:
    """`directory` need not exist, so that the API runs without a panel build."""

    def require_build() -> None:
        if not directory.is_dir():
            message = "PANEL_DIRECTORY does not exist. Build the panel first."
            raise ApiError(HTTPStatus.NOT_FOUND, "panel_not_built", message)

    assets = StaticFiles(directory=directory / "assets", check_dir=False)
    panel_app = FastAPI(openapi_url=None, dependencies=[Depends(require_build)])
    panel_app.mount("/assets", DefaultHeadersMiddleware(assets, ASSET_HEADERS))
    panel_app.frontend("/", directory=directory, check_dir=False)
    panel_app.add_middleware(DefaultHeadersMiddleware, headers=PAGE_HEADERS)
    panel_app.add_middleware(GZipMiddleware, compresslevel=5)
    register_error_handlers(panel_app)

    app.mount(PANEL_PATH, panel_app)
    app.add_api_route("/", redirect_to_panel, include_in_schema=False)


async def redirect_to_panel() -> RedirectResponse:
    return RedirectResponse(f"{PANEL_PATH}/")

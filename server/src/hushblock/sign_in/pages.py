from pathlib import Path

from fastapi import FastAPI
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles

from hushblock.errors import ApiError
from hushblock.fields import MAX_NAME_LENGTH
from hushblock.middleware.default_headers import DefaultHeadersMiddleware
from hushblock.sign_in.forms import CODE_LENGTH, MIN_PASSWORD_LENGTH
from hushblock.templating import create_template_environment

SIGN_IN_PATH = "/auth/sign-in"
STATIC_PATH = "/auth/static"
STATIC_DIRECTORY = Path(__file__).with_name("static")
STATIC_HEADERS = {"Cache-Control": "public, max-age=600"}

templates = create_template_environment("hushblock.sign_in")
templates.globals.update(
    SIGN_IN_PATH=SIGN_IN_PATH,
    STATIC_PATH=STATIC_PATH,
    CODE_LENGTH=CODE_LENGTH,
    MAX_NAME_LENGTH=MAX_NAME_LENGTH,
    MIN_PASSWORD_LENGTH=MIN_PASSWORD_LENGTH,
)


def render_page(page_name: str, error: ApiError | None = None, **variables: object) -> HTMLResponse:
    """Show `error` beside its fields or, if it names none, above the form."""
    html = templates.get_template(f"{page_name}.html.jinja").render(
        variables,
        field_errors=error.body.fields if error else {},
        page_error=error.body.message if error and not error.body.fields else None,
    )
    if error is None:
        return HTMLResponse(html)
    return HTMLResponse(html, error.status_code, error.headers)


def mount_sign_in_assets(app: FastAPI) -> None:
    static_files = StaticFiles(directory=STATIC_DIRECTORY)
    app.mount(STATIC_PATH, DefaultHeadersMiddleware(static_files, STATIC_HEADERS))

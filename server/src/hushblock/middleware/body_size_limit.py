from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hushblock.errors import BodyTooLargeError

DEFAULT_MAX_BODY_BYTES = 256 * 1024


class BodySizeLimitMiddleware:
    """Starlette's body size limit, with its plain-text 413 replaced by an `ErrorResponse`.

    A route overrides the default with FastAPI's `max_body_size` parameter.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, DEFAULT_MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_refused = False

        async def send_unless_refused(message: Message) -> None:
            nonlocal is_refused
            is_refused = is_refused or is_plain_text_refusal(message)
            if not is_refused:
                await send(message)

        await self.app(scope, receive, send_unless_refused)
        if is_refused:
            await BodyTooLargeError().to_response()(scope, receive, send)


def is_plain_text_refusal(message: Message) -> bool:
    if message.get("status") != HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return False
    return Headers(raw=message["headers"])["content-type"].startswith("text/plain")

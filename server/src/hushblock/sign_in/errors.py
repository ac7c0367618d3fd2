from http import HTTPStatus

from fastapi import Response

from hushblock.errors import ApiError
from hushblock.sign_in.pages import render_page


class InvalidLinkError(ApiError):
    """The flow cannot continue, so this responds with a page that has no form."""

    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.BAD_REQUEST,
            "invalid_link",
            "Close this page, go back to Hushblock and sign in from there.",
        )

    def to_response(self) -> Response:
        return render_page("invalid_link", self)


class MailUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "mail_unavailable",
            "We couldn't send the email. Check the address, or try again in a few minutes.",
        )


class VerificationExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.BAD_REQUEST,
            "verification_expired",
            "That sign-in has expired. Enter your email address to start again.",
        )

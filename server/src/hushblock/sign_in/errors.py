from http import HTTPStatus

from fastapi import Response

from hushblock.errors import ApiError
from hushblock.sign_in.pages import render_page


class FatalSignInError(ApiError):
    """The flow cannot continue, so this responds with a page that has no form."""

    heading: str

    def to_response(self) -> Response:
        return render_page("error", self, heading=self.heading)


class InvalidLinkError(FatalSignInError):
    heading = "This link doesn't work"

    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.BAD_REQUEST,
            "invalid_link",
            "Close this page, go back to Hushblock and sign in from there.",
        )


class SignInUnavailableError(FatalSignInError):
    heading = "Sign-in is unavailable"

    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "service_unavailable",
            "Something is wrong on our side. Reload this page in a few minutes.",
        )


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

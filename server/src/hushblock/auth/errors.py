from http import HTTPStatus

from hushblock.errors import ApiError


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED,
            "invalid_token",
            "Sign in to continue.",
            headers={"WWW-Authenticate": "Bearer"},
        )


class MemberRemovedError(ApiError):
    """The only error that makes a phone end its lock."""

    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.FORBIDDEN, "member_removed", "You have been removed from this group."
        )


class MembershipRequiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, "membership_required", "Join a group first.")


class RoleRequiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, "role_required", "Your role doesn't allow this.")


class CsrfError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, "csrf_failed", "Reload the page and try again.")

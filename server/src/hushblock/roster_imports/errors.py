from http import HTTPStatus

from hushblock.errors import ApiError


class UnreadableFileError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "file_unreadable", message)


class FileTooLargeError(ApiError):
    def __init__(self, limit: str) -> None:
        super().__init__(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "file_too_large",
            f"This file has more than {limit}. Make it smaller, or import it in parts.",
        )

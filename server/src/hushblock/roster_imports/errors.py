from http import HTTPStatus

from hushblock.errors import ApiError


class UnreadableFileError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "file_unreadable", message)


class TableNotFoundError(UnreadableFileError):
    def __init__(self) -> None:
        super().__init__(
            "We couldn't find the table in this file. It needs a column of email addresses and a "
            "column of class or team names, separated by commas, semicolons or tabs."
        )


class FileTooLargeError(ApiError):
    def __init__(self, limit: str) -> None:
        super().__init__(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "file_too_large",
            f"This file has more than {limit}. Make it smaller, or import it in parts.",
        )

from collections.abc import Mapping
from http import HTTPStatus

from fastapi.responses import JSONResponse, Response
from pydantic import BaseModel, Field


class ErrorResponse(BaseModel):
    code: str = Field(description="Stable identifier of the error, for programs.")
    message: str = Field(description="Explanation for the user.")
    fields: dict[str, str] = Field(
        default_factory=dict, description="A message for each invalid field, by its dotted path."
    )


class ApiError(Exception):
    """Rolls back the request's transaction and responds with an `ErrorResponse`."""

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(code)
        self.status_code = status_code
        self.body = ErrorResponse(code=code, message=message, fields=fields or {})
        self.headers = headers

    def to_response(self) -> Response:
        content = self.body.model_dump(exclude_defaults=True)
        return JSONResponse(content, self.status_code, self.headers)


class NotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", "We couldn't find that.")


class BodyTooLargeError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "body_too_large", "That is too large to send."
        )


class InvalidFieldsError(ApiError):
    def __init__(self, fields: dict[str, str]) -> None:
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "validation_failed",
            "Some details aren't valid. Check them and try again.",
            fields=fields,
        )

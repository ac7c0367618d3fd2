from typing import Annotated
from uuid import UUID

from pydantic import Field

from hushblock.schemas import RequestSchema, ResponseSchema

# Printable ASCII without spaces.
OpaqueString = Annotated[str, Field(max_length=512, pattern=r"^[!-~]+$")]


class TokenRequest(RequestSchema):
    code: OpaqueString
    code_verifier: Annotated[str, Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]
    redirect_uri: OpaqueString


class RefreshRequest(RequestSchema):
    refresh_token: OpaqueString


class SignOutRequest(RequestSchema):
    refresh_token: OpaqueString
    device_id: UUID


class TokenPair(ResponseSchema):
    access_token: str
    refresh_token: str

from uuid import UUID

from hushblock.fields import Label
from hushblock.schemas import RequestSchema, ResponseSchema


class DeviceRegistration(RequestSchema):
    id: UUID
    has_nfc: bool
    platform_version: Label


class DeviceCredentials(ResponseSchema):
    device_token: str

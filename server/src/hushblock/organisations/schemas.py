from typing import Annotated
from uuid import UUID

from pydantic import Field

from hushblock.fields import Name, Timezone
from hushblock.organisations.models import MAX_RETENTION_MONTHS, OrganisationType
from hushblock.schemas import RequestSchema, ResponseSchema

RetentionMonths = Annotated[int, Field(ge=1, le=MAX_RETENTION_MONTHS, strict=True)]


class OrganisationCreate(RequestSchema):
    name: Name
    type: OrganisationType
    timezone: Timezone


class OrganisationUpdate(RequestSchema):
    """A field that is omitted or null keeps its value."""

    name: Name | None = None
    type: OrganisationType | None = None
    timezone: Timezone | None = None
    retention_months: RetentionMonths | None = None


class OrganisationSummary(ResponseSchema):
    id: UUID
    name: str
    type: OrganisationType
    timezone: str
    retention_months: int


class SetupProgress(ResponseSchema):
    has_block: bool
    has_other_member: bool
    has_lock: bool


class OrganisationDetails(OrganisationSummary):
    invite_code: str
    setup: SetupProgress

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from hushblock.members.models import MemberRole
from hushblock.organisations.invite_codes import normalise_invite_code
from hushblock.organisations.models import OrganisationType
from hushblock.organisations.schemas import OrganisationSummary
from hushblock.schemas import RequestSchema, ResponseSchema


class JoinRequest(RequestSchema):
    invite_code: Annotated[
        str,
        Field(max_length=64, description="Letter case, spaces and hyphens are ignored."),
        AfterValidator(normalise_invite_code),
    ]


class InvitePreview(ResponseSchema):
    organisation_name: str
    organisation_type: OrganisationType


class Membership(ResponseSchema):
    member_id: UUID
    role: MemberRole
    exempt_package_limit: int
    organisation: OrganisationSummary


class RemovedMembership(ResponseSchema):
    member_id: UUID
    organisation_name: str


class AccountSummary(ResponseSchema):
    id: UUID
    email: str
    display_name: str


class Profile(ResponseSchema):
    account: AccountSummary
    membership: Membership | None = None
    removed_membership: RemovedMembership | None = Field(
        default=None, description="The latest removal. Null while there is an active membership."
    )
    deletion_requested_at: datetime | None
    can_create_organisation: bool

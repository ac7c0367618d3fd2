from types import SimpleNamespace

import pytest

from hushblock.audit.models import AuditEntry
from hushblock.deletion.models import DeletionRequest
from hushblock.releases.models import BulkRelease, ReleaseCommand
from hushblock.rosters.models import RosterEntry


@pytest.fixture
async def records(factory, clock, organisation, admin, staff, member, device, block):
    """One record of each kind that a route returns or takes the id of, all in `organisation`."""
    roster = await factory.create_roster(organisation, emails=[member.email], staff=[staff])
    lock_session = await factory.create_lock_session(device, block)
    release_values = {"issued_by": staff.id, "issued_at": clock.now}
    return SimpleNamespace(
        organisation=organisation,
        member=member,
        staff=staff,
        device=device,
        block=block,
        target_block=await factory.create_block(organisation, label="Gym"),
        schedule=await factory.create_schedule(block),
        roster=roster,
        entry=await factory.get_record(RosterEntry),
        lock_session=lock_session,
        ended_lock_session=await factory.create_lock_session(device, block, ended_at=clock.now),
        release=await factory.create_record(
            ReleaseCommand, lock_session_id=lock_session.id, **release_values
        ),
        bulk_release=await factory.create_record(
            BulkRelease, organisation_id=organisation.id, roster_id=roster.id, **release_values
        ),
        deletion_request=await factory.create_record(
            DeletionRequest,
            organisation_id=organisation.id,
            account_id=member.account_id,
            member_id=member.id,
            requested_at=clock.now,
        ),
        audit_entry=await factory.create_record(
            AuditEntry,
            organisation_id=organisation.id,
            action="lock_released",
            actor_id=admin.id,
            target_member_id=member.id,
            created_at=clock.now,
        ),
    )


@pytest.fixture
def record_ids(records):
    """The id of each of `records`, named as a path parameter is: `block_id`, `roster_id`."""
    return {f"{name}_id": str(record.id) for name, record in vars(records).items()}

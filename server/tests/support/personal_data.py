"""Creates a row about one member in every table that can hold one, and searches all tables."""

from sqlalchemy import text

from hushblock.audit.models import AuditEntry
from hushblock.releases.models import BulkRelease, ReleaseCommand
from hushblock.rosters.models import RosterEntry, UnsupportedPhone
from tests.support.database import TABLE_NAMES


async def create_records_about_member(factory, organisation, member, other_member):
    now = factory.context.clock()
    scope = {"organisation_id": organisation.id}
    block = await factory.create_block(organisation)
    await factory.create_schedule(block)
    roster = await factory.create_roster(organisation, staff=[member])
    await factory.save_records(
        RosterEntry(
            **scope, roster_id=roster.id, email=member.email, display_name=member.display_name
        ),
        UnsupportedPhone(**scope, email=member.email),
    )
    for actor, target in [(member, other_member), (other_member, member)]:
        device = await factory.create_device(target)
        lock_session = await factory.create_lock_session(device, block, ended_at=now)
        release_values = {"issued_by": actor.id, "issued_at": now}
        bulk_release = await factory.create_record(BulkRelease, **scope, **release_values)
        await factory.save_records(
            ReleaseCommand(
                lock_session_id=lock_session.id, bulk_release_id=bulk_release.id, **release_values
            ),
            AuditEntry(
                **scope,
                action="lock_released",
                actor_id=actor.id,
                target_member_id=target.id,
                created_at=now,
            ),
        )


async def find_tables_containing(context, values):
    patterns = [f"%{value}%" for value in values]
    matching_tables = set()
    async with context.engine.connect() as connection:
        for name in TABLE_NAMES:
            statement = text(f"SELECT count(*) FROM {name} r WHERE r::text ILIKE ANY(:patterns)")
            if await connection.scalar(statement, {"patterns": patterns}):
                matching_tables.add(name)
    return matching_tables

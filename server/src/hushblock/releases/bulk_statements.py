"""The statements that turn a `BulkRelease` into one `ReleaseCommand` per active lock."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, and_, bindparam, exists, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from hushblock.lock_sessions.models import IS_ACTIVE, LockSession
from hushblock.lock_sessions.ownership import IS_OWNED_BY_CALLER
from hushblock.members.models import Member
from hushblock.releases.models import BulkRelease, ReleaseCommand
from hushblock.rosters.models import RosterEntry
from hushblock.sql_types import AnySelect

# A bulk release and an upload in concurrent transactions would each miss the other's row. An
# advisory lock per organisation orders them: uploads share it, and a bulk release excludes them.
ADVISORY_LOCK_KEY = func.uuid_hash_extended(bindparam("organisation_id", type_=Uuid), 0)
ACQUIRE_SHARED_LOCK = select(func.pg_advisory_xact_lock_shared(ADVISORY_LOCK_KEY))
ACQUIRE_EXCLUSIVE_LOCK = select(func.pg_advisory_xact_lock(ADVISORY_LOCK_KEY))

IS_ON_RELEASED_ROSTER = exists().where(
    col(RosterEntry.roster_id) == BulkRelease.roster_id,
    col(RosterEntry.email) == Member.email,
    col(Member.id) == LockSession.member_id,
)
IS_IN_RELEASE_SCOPE = and_(
    or_(col(BulkRelease.block_id).is_(None), col(BulkRelease.block_id) == LockSession.block_id),
    or_(col(BulkRelease.roster_id).is_(None), IS_ON_RELEASED_ROSTER),
)


def build_command_insert(*conditions: ColumnElement[bool]) -> Select[UUID, UUID]:
    """The statement returns `(member_id, device_id)` for each command that it creates."""
    commands: AnySelect = (
        select(
            func.gen_random_uuid().label("id"),
            col(LockSession.id).label("lock_session_id"),
            col(BulkRelease.id).label("bulk_release_id"),
            col(BulkRelease.issued_by),
            col(BulkRelease.issued_at),
        )
        .join(BulkRelease, col(BulkRelease.organisation_id) == LockSession.organisation_id)
        .where(IS_ACTIVE, IS_IN_RELEASE_SCOPE, *conditions)
    )
    inserted = (
        insert(ReleaseCommand)
        .from_select(commands.selected_columns.keys(), commands)
        .on_conflict_do_nothing()
        .returning(col(ReleaseCommand.lock_session_id))
        .cte("inserted")
    )
    return select(col(LockSession.member_id), col(LockSession.device_id)).join(
        inserted, inserted.c.lock_session_id == LockSession.id
    )


# Does not compare times: a lock that the server knows of has started, whatever the phone's clock.
INSERT_COMMANDS_FOR_RELEASE = build_command_insert(
    col(BulkRelease.id) == bindparam("new_bulk_release_id")
)
INSERT_COMMANDS_FOR_CALLER = build_command_insert(
    IS_OWNED_BY_CALLER,
    col(BulkRelease.issued_at) > LockSession.started_at,
    col(BulkRelease.issued_at) < LockSession.hard_end_at,
)

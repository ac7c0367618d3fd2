"""The subqueries that join people to their locks and derive each row's status.

Locks are looked up person by person, through a lateral join and scalar subqueries. The planner's
statistics lag when a whole school locks within minutes, and ordinary joins then become quadratic.
"""

from sqlalchemy import (
    DateTime,
    FromClause,
    Subquery,
    bindparam,
    case,
    exists,
    false,
    func,
    select,
    true,
    union_all,
)
from sqlmodel import col

from hushblock.blocks.models import Block
from hushblock.devices.models import Device
from hushblock.live_locks.schemas import LiveLockStatus
from hushblock.live_locks.visibility import IS_MEMBER_VISIBLE
from hushblock.lock_sessions.models import (
    DEADLINE,
    IS_ACTIVE,
    NO_CONTACT_TIMEOUT,
    EndReason,
    LockSession,
)
from hushblock.members.models import IS_NOT_REMOVED, Member
from hushblock.releases.models import ReleaseCommand
from hushblock.rosters.models import RosterEntry, UnsupportedPhone

NOW = bindparam("now", type_=DateTime(timezone=True))

VISIBLE_MEMBERS = (
    select(
        col(Member.id),
        col(Member.id).label("member_id"),
        col(Member.organisation_id),
        col(Member.email),
        col(Member.display_name),
    )
    .where(IS_MEMBER_VISIBLE, IS_NOT_REMOVED)
    .subquery("person")
)

# member_id is null until the person joins.
ROSTER_PEOPLE = (
    select(
        col(RosterEntry.id),
        col(Member.id).label("member_id"),
        col(RosterEntry.organisation_id),
        col(RosterEntry.email),
        func.coalesce(Member.display_name, RosterEntry.display_name, RosterEntry.email).label(
            "display_name"
        ),
    )
    .outerjoin_from(
        RosterEntry,
        Member,
        (col(Member.organisation_id) == RosterEntry.organisation_id)
        & (col(Member.email) == RosterEntry.email),
    )
    .where(col(RosterEntry.roster_id) == bindparam("roster_id"), IS_NOT_REMOVED)
    .subquery("person")
)


def select_current_locks(person: Subquery) -> FromClause:
    """Select the active locks, and the latest one if a tap ended it during a running schedule."""
    lock_sessions = (
        select(LockSession, DEADLINE.label("ends_at"))
        .where(col(LockSession.member_id) == person.c.member_id)
        .correlate(person)
    )
    active = lock_sessions.where(
        col(LockSession.organisation_id) == person.c.organisation_id, IS_ACTIVE
    )
    latest = lock_sessions.order_by(col(LockSession.started_at).desc()).limit(1).lateral("latest")
    early_unlock = select(latest).where(
        latest.c.end_reason == EndReason.TAP, latest.c.scheduled_end_at > NOW
    )
    return union_all(active, early_unlock).lateral("lock")


def select_details(person: Subquery) -> Subquery:
    lock = select_current_locks(person)
    is_locked = lock.c.id.is_not(None) & lock.c.ended_at.is_(None)
    # Without a lock, this is the latest contact of any of the member's devices.
    last_seen_at = (
        select(func.max(Device.last_seen_at))
        .where(
            col(Device.member_id) == person.c.member_id,
            col(Device.id) == func.coalesce(lock.c.device_id, Device.id),
        )
        .scalar_subquery()
    )
    has_release = exists().where(col(ReleaseCommand.lock_session_id) == lock.c.id)
    no_supported_phone = exists().where(
        col(UnsupportedPhone.organisation_id) == person.c.organisation_id,
        col(UnsupportedPhone.email) == person.c.email,
    )
    return (
        select(
            func.coalesce(lock.c.id, person.c.id).label("id"),
            *person.c["member_id", "email", "display_name"],
            no_supported_phone.label("no_supported_phone"),
            last_seen_at.label("last_seen_at"),
            lock.c.id.label("lock_session_id"),
            *lock.c["block_id", "started_at", "ends_at", "ended_at", "end_method"],
            select(col(Block.label)).where(col(Block.id) == lock.c.block_id).label("block_label"),
            is_locked.label("is_locked"),
            func.coalesce(lock.c.interrupted, false()).label("interrupted"),
            func.coalesce(lock.c.clock_changed, false()).label("clock_changed"),
            (is_locked & (last_seen_at <= NOW - NO_CONTACT_TIMEOUT)).label("no_contact"),
            (is_locked & has_release).label("release_sent"),
        )
        .outerjoin_from(person, lock, true())
        .subquery("details")
    )


def select_status_rows(person: Subquery) -> Subquery:
    """Select the fields of `LiveLockRow`, and `block_id`."""
    details = select_details(person)
    status = case(
        (details.c.ended_at.is_not(None), LiveLockStatus.UNLOCKED_EARLY),
        (details.c.release_sent, LiveLockStatus.RELEASE_SENT),
        (details.c.interrupted, LiveLockStatus.INTERRUPTED),
        (details.c.clock_changed, LiveLockStatus.CLOCK_CHANGED),
        (details.c.no_contact, LiveLockStatus.NO_CONTACT),
        (details.c.is_locked, LiveLockStatus.LOCKED),
        (details.c.no_supported_phone, LiveLockStatus.NO_SUPPORTED_PHONE),
        (details.c.member_id.is_(None), LiveLockStatus.NOT_JOINED),
        else_=LiveLockStatus.NOT_LOCKED,
    )
    return select(details, status.label("status")).subquery("status_row")


MEMBER_ROWS = select_status_rows(VISIBLE_MEMBERS)
ROSTER_ROWS = select_status_rows(ROSTER_PEOPLE)

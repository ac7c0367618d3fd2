"""Builds the query that joins people to their locks and derives each row's status."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, case, exists, false, func, select, union_all
from sqlalchemy.orm import aliased
from sqlmodel import col

from hushblock.auth.caller import Caller
from hushblock.blocks.models import Block
from hushblock.devices.models import Device
from hushblock.live_locks.schemas import LiveLockStatus
from hushblock.live_locks.visibility import is_member_visible
from hushblock.lock_sessions.models import (
    DEADLINE,
    IS_ACTIVE,
    MAX_LOCK_DURATION,
    NO_CONTACT_TIMEOUT,
    EndReason,
    LockSession,
)
from hushblock.members.models import Member
from hushblock.releases.models import ReleaseCommand
from hushblock.rosters.models import RosterEntry
from hushblock.rosters.unsupported_phones import has_no_supported_phone
from hushblock.scoping import is_in_organisation

IS_NOT_REMOVED = col(Member.removed_at).is_(None)


def select_visible_members(caller: Caller) -> Subquery:
    return (
        select(
            col(Member.id),
            col(Member.id).label("member_id"),
            col(Member.email),
            col(Member.display_name),
        )
        .where(is_in_organisation(caller, Member), IS_NOT_REMOVED, is_member_visible(caller))
        .subquery("person")
    )


def select_roster_people(caller: Caller, roster_id: UUID) -> Subquery:
    """Has the columns of `select_visible_members`. `member_id` is null until a person joins."""
    display_name = func.coalesce(Member.display_name, RosterEntry.display_name, RosterEntry.email)
    is_same_person = is_in_organisation(caller, Member) & (col(Member.email) == RosterEntry.email)
    return (
        select(
            col(RosterEntry.id),
            col(Member.id).label("member_id"),
            col(RosterEntry.email),
            display_name.label("display_name"),
        )
        .outerjoin_from(RosterEntry, Member, is_same_person)
        .where(col(RosterEntry.roster_id) == roster_id, IS_NOT_REMOVED)
        .subquery("person")
    )


def select_current_locks(caller: Caller, now: datetime) -> Subquery:
    """Select the active locks, and those that a tap ended before a schedule that still runs."""
    release_sent = exists().where(col(ReleaseCommand.lock_session_id) == LockSession.id)
    locks = (
        select(
            LockSession,
            col(Block.label).label("block_label"),
            col(Device.last_seen_at),
            DEADLINE.label("ends_at"),
            IS_ACTIVE.label("is_active"),
            (IS_ACTIVE & (col(Device.last_seen_at) <= now - NO_CONTACT_TIMEOUT)).label(
                "no_contact"
            ),
            (IS_ACTIVE & release_sent).label("release_sent"),
        )
        .join(Block)
        .join(Device)
        .where(is_in_organisation(caller, LockSession))
    )
    return union_all(locks.where(IS_ACTIVE), locks.where(is_unlocked_early(now))).subquery("lock")


def is_unlocked_early(now: datetime) -> ColumnElement[bool]:
    later_session = aliased(LockSession)
    has_locked_again = exists().where(
        col(later_session.member_id) == LockSession.member_id,
        col(later_session.started_at) > LockSession.started_at,
    )
    return (
        (col(LockSession.started_at) > now - MAX_LOCK_DURATION)
        & (col(LockSession.end_reason) == EndReason.TAP)
        & (col(LockSession.scheduled_end_at) > now)
        & ~has_locked_again
    )


def select_status_rows(caller: Caller, person: Subquery, now: datetime) -> Subquery:
    """Select the fields of `LiveLockRow`, and `block_id`."""
    lock = select_current_locks(caller, now)
    no_supported_phone = has_no_supported_phone(caller, person.c.email)
    member_last_seen_at = (
        select(func.max(Device.last_seen_at))
        .where(col(Device.member_id) == person.c.member_id)
        .scalar_subquery()
    )
    status = case(
        (lock.c.ended_at.is_not(None), LiveLockStatus.UNLOCKED_EARLY),
        (lock.c.release_sent, LiveLockStatus.RELEASE_SENT),
        (lock.c.interrupted, LiveLockStatus.INTERRUPTED),
        (lock.c.clock_changed, LiveLockStatus.CLOCK_CHANGED),
        (lock.c.no_contact, LiveLockStatus.NO_CONTACT),
        (lock.c.is_active, LiveLockStatus.LOCKED),
        (no_supported_phone, LiveLockStatus.NO_SUPPORTED_PHONE),
        (person.c.member_id.is_(None), LiveLockStatus.NOT_JOINED),
        else_=LiveLockStatus.NOT_LOCKED,
    )
    flags = lock.c["interrupted", "clock_changed", "no_contact", "release_sent"]
    return (
        select(
            func.coalesce(lock.c.id, person.c.id).label("id"),
            *person.c["member_id", "email", "display_name"],
            status.label("status"),
            no_supported_phone.label("no_supported_phone"),
            func.coalesce(lock.c.last_seen_at, member_last_seen_at).label("last_seen_at"),
            lock.c.id.label("lock_session_id"),
            *lock.c["block_id", "block_label", "started_at", "ends_at", "ended_at", "end_method"],
            func.coalesce(lock.c.is_active, false()).label("is_locked"),
            *(func.coalesce(flag, false()).label(flag.name) for flag in flags),
        )
        .outerjoin_from(person, lock, lock.c.member_id == person.c.member_id)
        .subquery("status_row")
    )

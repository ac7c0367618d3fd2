"""Generates plausible lock sessions for lessons and family routines."""

from collections.abc import Iterator
from datetime import UTC, datetime, timedelta

from dev.seed.records import SeedContext

from hushblock.devices.models import Device
from hushblock.lock_sessions.models import MAX_LOCK_DURATION, EndReason, LockSession, ReadMethod
from hushblock.schedules.models import Schedule

HISTORY_DAY_COUNT = 30
# Ended sessions stop before the active ones start, so that no device has two at once.
ACTIVE_LESSON_ELAPSED_TIME = timedelta(minutes=35)
ACTIVE_LESSON_REMAINING_TIME = timedelta(minutes=55)
ATTENDANCE_PROBABILITY = 0.93
EARLY_TAP_PROBABILITY = 0.3
RELEASE_PROBABILITY = 0.02
INTERRUPTION_PROBABILITY = 0.015


def generate_history(
    context: SeedContext, device: Device, schedules: list[Schedule]
) -> Iterator[LockSession]:
    today = context.now.astimezone(context.timezone).date()
    for days_ago in range(HISTORY_DAY_COUNT):
        if context.random.random() > ATTENDANCE_PROBABILITY:
            continue
        day = today - timedelta(days=days_ago)
        for schedule in schedules:
            start = datetime.combine(day, schedule.start_time, context.timezone)
            end = datetime.combine(day, schedule.end_time, context.timezone)
            has_ended = end < context.now - ACTIVE_LESSON_ELAPSED_TIME
            if day.isoweekday() in schedule.weekdays and has_ended:
                lock_session = build_lock_session(context, device, schedule, start, end)
                assign_random_end(context, lock_session, end)
                yield lock_session


def build_active_lesson(
    context: SeedContext, devices: list[Device], schedule: Schedule
) -> list[LockSession]:
    """Lock `devices` now. The first three show the statuses that need a teacher's attention."""
    current_minute = context.now.replace(second=0, microsecond=0)
    start = current_minute - ACTIVE_LESSON_ELAPSED_TIME
    end = current_minute + ACTIVE_LESSON_REMAINING_TIME
    lock_sessions = [
        build_lock_session(context, device, schedule, start, end) for device in devices
    ]
    for device in devices:
        device.last_seen_at = context.now - timedelta(minutes=context.random.uniform(0, 4))

    interrupted_session, no_contact_session, unlocked_session = lock_sessions[:3]
    interrupted_session.interrupted = True
    devices[1].last_seen_at = no_contact_session.started_at
    unlocked_session.ended_at = start + timedelta(minutes=11)
    unlocked_session.end_reason = EndReason.TAP
    unlocked_session.end_method = ReadMethod.QR
    return lock_sessions


def build_lock_session(
    context: SeedContext, device: Device, schedule: Schedule, start: datetime, end: datetime
) -> LockSession:
    started_at = start + timedelta(seconds=context.random.randrange(240))
    return LockSession(
        organisation_id=schedule.organisation_id,
        member_id=device.member_id,
        device_id=device.id,
        block_id=schedule.block_id,
        started_at=started_at,
        scheduled_end_at=end,
        hard_end_at=started_at.astimezone(UTC) + MAX_LOCK_DURATION,
        start_method=ReadMethod.NFC if device.has_nfc else ReadMethod.QR,
    )


def assign_random_end(context: SeedContext, lock_session: LockSession, end: datetime) -> None:
    lock_session.interrupted = context.random.random() < INTERRUPTION_PROBABILITY
    sample = context.random.random()
    if sample < RELEASE_PROBABILITY:
        lock_session.ended_at = end - timedelta(minutes=context.random.randint(10, 25))
        lock_session.end_reason = EndReason.REMOTE
    elif sample < RELEASE_PROBABILITY + EARLY_TAP_PROBABILITY:
        lock_session.ended_at = end - timedelta(seconds=context.random.randint(20, 240))
        lock_session.end_reason = EndReason.TAP
        lock_session.end_method = lock_session.start_method
    else:
        lock_session.ended_at = end
        lock_session.end_reason = EndReason.SCHEDULE

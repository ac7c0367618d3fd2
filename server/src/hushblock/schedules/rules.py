"""Validation of a schedule against its own times and its block's other schedules."""

import calendar
from collections.abc import Iterable
from datetime import date, datetime, timedelta

from hushblock.errors import InvalidFieldsError
from hushblock.lock_sessions.models import MAX_LOCK_DURATION
from hushblock.schedules.models import Schedule
from hushblock.schedules.schemas import ScheduleInput


def validate_schedule(schedule: ScheduleInput, other_schedules: Iterable[Schedule]) -> None:
    """Raise `InvalidFieldsError` for the field that the administrator has to change."""
    validate_duration(schedule)
    for other in other_schedules:
        validate_no_overlap(schedule, other)


def validate_duration(schedule: ScheduleInput) -> None:
    start = datetime.combine(date.min, schedule.start_time)
    duration = datetime.combine(date.min, schedule.end_time) - start
    if duration <= timedelta(0):
        raise InvalidFieldsError({"endTime": "The end must be after the start, on the same day."})
    if duration > MAX_LOCK_DURATION:
        raise InvalidFieldsError({"endTime": "A schedule can last at most 12 hours."})


def validate_no_overlap(schedule: ScheduleInput, other: Schedule) -> None:
    shared_weekdays = set(schedule.weekdays) & set(other.weekdays)
    do_times_overlap = schedule.start_time < other.end_time and other.start_time < schedule.end_time
    if not (shared_weekdays and do_times_overlap):
        return

    field_name = "startTime" if schedule.start_time >= other.start_time else "endTime"
    day_name = calendar.day_name[min(shared_weekdays) - 1]
    message = (
        f"This overlaps the schedule on {day_name} "
        f"from {other.start_time:%H:%M} to {other.end_time:%H:%M}."
    )
    raise InvalidFieldsError({field_name: message})

"""PostgreSQL refuses a row that breaks a rule, whichever code writes it."""

from datetime import time, timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.clock import NOW

BEFORE_START = NOW - timedelta(seconds=1)
AFTER_HARD_END = NOW + timedelta(hours=12, seconds=1)


@pytest.mark.parametrize(
    ("values", "expected_constraint"),
    [
        ({"name": ""}, "name_not_empty"),
        ({"invite_code": "ABCDEF01"}, "invite_code_format"),
        ({"retention_months": 0}, "retention_months_range"),
    ],
)
async def test_invalid_organisation_is_refused(factory, values, expected_constraint):
    with pytest.raises(IntegrityError, match=expected_constraint):
        await factory.create_organisation(**values)


async def test_exempt_package_limit_over_three_is_refused(factory, organisation):
    with pytest.raises(IntegrityError, match="exempt_package_limit_range"):
        await factory.create_member(organisation, exempt_package_limit=4)


@pytest.mark.parametrize(
    ("values", "expected_constraint"),
    [
        ({"label": ""}, "label_not_empty"),
        ({"default_lock_minutes": 721}, "default_lock_minutes_range"),
    ],
)
async def test_invalid_block_is_refused(factory, organisation, values, expected_constraint):
    with pytest.raises(IntegrityError, match=expected_constraint):
        await factory.create_block(organisation, **values)


@pytest.mark.parametrize(
    ("values", "expected_constraint"),
    [
        ({"weekdays": []}, "weekdays_range"),
        ({"weekdays": [8]}, "weekdays_range"),
        ({"start_time": time(9), "end_time": time(9)}, "end_after_start"),
        ({"start_time": time(9), "end_time": time(21, 1)}, "max_duration"),
    ],
)
async def test_invalid_schedule_is_refused(factory, block, values, expected_constraint):
    with pytest.raises(IntegrityError, match=expected_constraint):
        await factory.create_schedule(block, **values)


@pytest.mark.parametrize(
    ("values", "expected_constraint"),
    [
        ({"hard_end_at": AFTER_HARD_END}, "lock_session_hard_end"),
        ({"scheduled_end_at": BEFORE_START}, "scheduled_end_not_before_start"),
        ({"ended_at": BEFORE_START}, "end_within_limits"),
        ({"ended_at": AFTER_HARD_END}, "end_within_limits"),
        ({"end_reason": "tap"}, "end_has_reason"),
        ({"is_end_estimated": True}, "estimate_has_end"),
    ],
)
async def test_invalid_lock_session_is_refused(factory, device, block, values, expected_constraint):
    with pytest.raises(IntegrityError, match=expected_constraint):
        await factory.create_lock_session(device, block, **values)

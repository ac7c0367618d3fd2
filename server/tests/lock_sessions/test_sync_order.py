"""Set HYPOTHESIS_MAX_EXAMPLES for a longer run."""

import os

from hypothesis import HealthCheck, given, settings, strategies

from hushblock.lock_sessions.models import LockSession
from tests.lock_sessions.helpers import add_end, add_minutes, build_upload, sync_uploads

SESSION_COUNT = 3
END_TIME = add_minutes(30)

REPORTS = strategies.fixed_dictionaries(
    {
        "index": strategies.integers(0, SESSION_COUNT - 1),
        "ended": strategies.booleans(),
        "interrupted": strategies.booleans(),
        "clockChanged": strategies.booleans(),
    }
)
BATCHES = strategies.lists(strategies.lists(REPORTS, min_size=1, max_size=5), max_size=6)


def apply_report(uploads, report):
    upload = uploads[report["index"]] | {
        "interrupted": report["interrupted"],
        "clockChanged": report["clockChanged"],
    }
    return add_end(upload, END_TIME) if report["ended"] else upload


def merge_reports(reports):
    """`any` ignores order and repetition, so matching it shows that the server does too."""
    return (
        END_TIME if any(report["ended"] for report in reports) else None,
        any(report["interrupted"] for report in reports),
        any(report["clockChanged"] for report in reports),
    )


@settings(
    derandomize=True,
    deadline=None,
    max_examples=int(os.environ.get("HYPOTHESIS_MAX_EXAMPLES", 50)),
    # Each example uses new session ids, so the examples can share fixtures.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(batches=BATCHES)
async def test_any_order_and_repetition_of_uploads_gives_the_same_rows(
    member_client, factory, device, block, batches
):
    uploads = [build_upload(device, block) for _ in range(SESSION_COUNT)]

    for batch in batches:
        await sync_uploads(member_client, *(apply_report(uploads, report) for report in batch))

    for index, upload in enumerate(uploads):
        reports = [report for batch in batches for report in batch if report["index"] == index]
        rows = await factory.list_records(LockSession, id=upload["id"])
        expected_rows = [merge_reports(reports)] if reports else []
        assert [(row.ended_at, row.interrupted, row.clock_changed) for row in rows] == expected_rows

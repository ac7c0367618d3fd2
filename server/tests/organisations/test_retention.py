from datetime import UTC, datetime, timedelta

import pytest

from hushblock.audit.models import AuditEntry
from hushblock.lock_sessions.models import LockSession
from hushblock.organisations.jobs import enforce_retention
from hushblock.releases.models import BulkRelease
from tests.support.clock import NOW

THIRTEEN_MONTHS_AGO = datetime(2025, 12, 4, 9, 0, tzinfo=UTC)
JUST_EXPIRED = THIRTEEN_MONTHS_AGO - timedelta(seconds=1)
RETENTION_CASES = [(THIRTEEN_MONTHS_AGO, 1), (JUST_EXPIRED, 0)]


async def create_ended_lock_session(factory, organisation, started_at):
    device = await factory.create_device(await factory.create_member(organisation))
    block = await factory.create_block(organisation)
    await factory.create_lock_session(device, block, started_at=started_at, ended_at=started_at)


@pytest.mark.parametrize(("started_at", "expected_count"), RETENTION_CASES)
async def test_lock_sessions_are_kept_for_thirteen_months(
    run_job_function, factory, organisation, started_at, expected_count
):
    await create_ended_lock_session(factory, organisation, started_at)

    await run_job_function(enforce_retention)

    assert len(await factory.list_records(LockSession)) == expected_count


@pytest.mark.parametrize(("created_at", "expected_count"), RETENTION_CASES)
async def test_audit_entries_are_kept_for_thirteen_months(
    run_job_function, factory, organisation, created_at, expected_count
):
    await factory.create_record(
        AuditEntry, organisation_id=organisation.id, action="block_retired", created_at=created_at
    )

    await run_job_function(enforce_retention)

    assert len(await factory.list_records(AuditEntry)) == expected_count


@pytest.mark.parametrize(("issued_at", "expected_count"), RETENTION_CASES)
async def test_bulk_releases_are_kept_for_thirteen_months(
    run_job_function, factory, organisation, issued_at, expected_count
):
    await factory.create_record(BulkRelease, organisation_id=organisation.id, issued_at=issued_at)

    await run_job_function(enforce_retention)

    assert len(await factory.list_records(BulkRelease)) == expected_count


async def test_shorter_retention_applies_only_to_its_organisation(
    run_job_function, factory, admin_client, organisation, other_organisation
):
    await create_ended_lock_session(factory, organisation, NOW - timedelta(days=40))
    await create_ended_lock_session(factory, other_organisation, NOW - timedelta(days=40))
    await admin_client.patch("/admin/organisation", json={"retentionMonths": 1})

    await run_job_function(enforce_retention)

    assert (await factory.get_record(LockSession)).organisation_id == other_organisation.id

from datetime import timedelta

from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.audit.models import AuditEntry
from hushblock.context import AppContext
from hushblock.jobs.runner import Job
from hushblock.lock_sessions.models import LockSession
from hushblock.organisations.models import Organisation
from hushblock.releases.models import BulkRelease

# Each model that the retention period applies to, with the column that gives a row's age.
RETENTION_COLUMNS = (
    (LockSession, col(LockSession.started_at)),
    (BulkRelease, col(BulkRelease.issued_at)),
    (AuditEntry, col(AuditEntry.created_at)),
)


async def enforce_retention(db_session: AsyncSession, context: AppContext) -> None:
    organisations = await db_session.exec(select(Organisation.id, Organisation.retention_months))
    for organisation_id, retention_months in organisations:
        cutoff = context.clock() - func.make_interval(0, retention_months)
        for model, time_column in RETENTION_COLUMNS:
            await db_session.exec(
                delete(model)
                .filter_by(organisation_id=organisation_id)
                .where(time_column < cutoff)
                .execution_options(synchronize_session=False)
            )


JOBS = [Job(enforce_retention, timedelta(hours=1))]

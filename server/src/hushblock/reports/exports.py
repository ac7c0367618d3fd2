from collections.abc import AsyncIterator, Callable, Iterable
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.audit.models import AuditAction
from hushblock.audit.schemas import AuditDetails
from hushblock.audit.service import record_audit_entry
from hushblock.auth.caller import Caller
from hushblock.context import AppContext
from hushblock.reports.csv_format import CsvResponse, CsvRow, create_csv_response
from hushblock.reports.member_export import generate_member_batches
from hushblock.reports.period import Period, get_period
from hushblock.reports.schemas import DateRangeQuery
from hushblock.reports.session_export import generate_session_batches


@dataclass(frozen=True)
class Export:
    name: str
    audit_action: AuditAction
    generate_batches: Callable[
        [AsyncEngine, Caller, Period, datetime], AsyncIterator[Iterable[CsvRow]]
    ]


SESSION_EXPORT = Export("locks", AuditAction.SESSIONS_EXPORTED, generate_session_batches)
MEMBER_TOTALS_EXPORT = Export(
    "member-totals", AuditAction.MEMBER_TOTALS_EXPORTED, generate_member_batches
)


async def start_export(
    db_session: AsyncSession,
    context: AppContext,
    caller: Caller,
    query: DateRangeQuery,
    export: Export,
) -> CsvResponse:
    now = context.clock()
    period = await get_period(db_session, caller, query)
    details = AuditDetails(start_date=period.start_date, end_date=period.end_date)
    record_audit_entry(db_session, caller, export.audit_action, now, details=details)
    return create_csv_response(
        f"hushblock-{export.name}-{period.start_date}-to-{period.end_date}.csv",
        export.generate_batches(context.engine, caller, period, now),
    )

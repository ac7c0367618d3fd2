from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.audit.models import AuditAction
from hushblock.audit.schemas import AuditDetails
from hushblock.audit.service import record_audit_entry
from hushblock.auth.caller import Caller
from hushblock.context import AppContext
from hushblock.reports.csv_format import CsvResponse, create_csv_response
from hushblock.reports.member_export import generate_member_batches
from hushblock.reports.period import Period
from hushblock.reports.session_export import generate_session_batches


def export_lock_sessions(
    db_session: AsyncSession, context: AppContext, caller: Caller, period: Period
) -> CsvResponse:
    now = context.clock()
    details = AuditDetails(start_date=period.start_date, end_date=period.end_date)
    record_audit_entry(db_session, caller, AuditAction.SESSIONS_EXPORTED, now, details=details)
    batches = generate_session_batches(context.engine, caller, period, now)
    return create_csv_response(build_file_name("locks", period), batches)


def export_member_totals(
    db_session: AsyncSession, context: AppContext, caller: Caller, period: Period
) -> CsvResponse:
    now = context.clock()
    details = AuditDetails(start_date=period.start_date, end_date=period.end_date)
    record_audit_entry(db_session, caller, AuditAction.MEMBER_TOTALS_EXPORTED, now, details=details)
    batches = generate_member_batches(context.engine, caller, period, now)
    return create_csv_response(build_file_name("member-totals", period), batches)


def build_file_name(subject: str, period: Period) -> str:
    return f"hushblock-{subject}-{period.start_date}-to-{period.end_date}.csv"

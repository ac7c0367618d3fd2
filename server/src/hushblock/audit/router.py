from typing import Annotated

from fastapi import APIRouter, Query

from hushblock.audit import service
from hushblock.audit.schemas import AuditEntryPage
from hushblock.auth.dependencies import AdminCaller
from hushblock.dependencies import DbSession
from hushblock.pagination import PageQuery

router = APIRouter(tags=["audit"])


@router.get("/admin/audit-entries")
async def list_audit_entries(
    db_session: DbSession, caller: AdminCaller, query: Annotated[PageQuery, Query()]
) -> AuditEntryPage:
    """List what administrators and staff have done, newest first."""
    return await service.list_audit_entries(db_session, caller, query)

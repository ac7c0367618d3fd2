from typing import Annotated

from fastapi import APIRouter, Query

from hushblock.auth.dependencies import AdminCaller, CurrentAccount
from hushblock.deletion import service
from hushblock.deletion.schemas import DeletionReceipt, MemberDeletionRequestPage
from hushblock.dependencies import DbSession, Now
from hushblock.pagination import PageQuery

router = APIRouter(tags=["deletion"])


@router.post("/deletion")
async def request_deletion(
    account: CurrentAccount, db_session: DbSession, now: Now
) -> DeletionReceipt:
    """Ask for the account and its data to be deleted once it has no active lock. Idempotent."""
    deletion_request = await service.record_deletion_request(db_session, account, now)
    return DeletionReceipt.model_validate(deletion_request)


@router.get("/admin/deletion-requests")
async def list_deletion_requests(
    db_session: DbSession, caller: AdminCaller, query: Annotated[PageQuery, Query()]
) -> MemberDeletionRequestPage:
    """List the members' deletion requests, newest first."""
    return await service.list_deletion_requests(db_session, caller, query)

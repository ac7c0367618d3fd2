from fastapi import APIRouter

from hushblock.auth.dependencies import CurrentAccount
from hushblock.deletion import service
from hushblock.deletion.schemas import DeletionReceipt
from hushblock.dependencies import DbSession, Now

router = APIRouter(tags=["deletion"])


@router.post("/deletion")
async def request_deletion(
    account: CurrentAccount, db_session: DbSession, now: Now
) -> DeletionReceipt:
    """Ask for the account and its data to be deleted once it has no active lock. Idempotent."""
    deletion_request = await service.record_deletion_request(db_session, account, now)
    return DeletionReceipt.model_validate(deletion_request)

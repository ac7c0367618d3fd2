import logging
from datetime import timedelta
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.models import Account
from hushblock.context import AppContext
from hushblock.deletion.accounts import try_delete_account
from hushblock.deletion.models import DeletionRequest, DeletionStatus
from hushblock.jobs.runner import Job
from hushblock.mail.service import MailDeliveryError, send_mail

logger = logging.getLogger(__name__)

CONFIRMATION_SUBJECT = "Your Hushblock data has been deleted"
CONFIRMATION_RETRY_PERIOD = timedelta(days=1)


async def process_deletion_requests(db_session: AsyncSession, context: AppContext) -> None:
    statement = select(DeletionRequest.id).where(DeletionRequest.status == DeletionStatus.RECEIVED)
    for request_id in await db_session.exec(statement):
        # Each request has its own transaction, so that one failure does not block the others.
        try:
            async with context.session_factory.begin() as request_db_session:
                await process_deletion_request(request_db_session, context, request_id)
        except Exception:
            logger.exception("Deletion request %s failed and will be retried", request_id)


async def process_deletion_request(
    db_session: AsyncSession, context: AppContext, request_id: UUID
) -> None:
    deletion_request = await db_session.get_one(DeletionRequest, request_id)
    account = await db_session.get_one(Account, deletion_request.account_id)
    if not await try_delete_account(db_session, context, account):
        return
    deletion_request.status = DeletionStatus.DONE
    deletion_request.completed_at = context.clock()

    # No address is left to retry with after the commit, so a mail failure rolls the deletion back.
    try:
        await send_mail(context.settings, account.email, CONFIRMATION_SUBJECT, "account_deleted")
    except MailDeliveryError:
        if context.clock() < deletion_request.requested_at + CONFIRMATION_RETRY_PERIOD:
            raise
        logger.warning("Deletion request %s is done without a confirmation", request_id)


JOBS = [Job(process_deletion_requests, timedelta(minutes=1))]

from typing import Annotated

from fastapi import APIRouter, Query

from hushblock.auth.dependencies import MemberCaller, PhoneCallerIncludingRemoved
from hushblock.dependencies import PHONE_REQUEST_QUEUE, DbSession, Now
from hushblock.lock_sessions import history, sync
from hushblock.lock_sessions.schemas import HistoryPage, HistoryQuery, SyncRequest, SyncResponse

router = APIRouter(tags=["lock_sessions"])


@router.post("/sessions/sync", dependencies=[PHONE_REQUEST_QUEUE])
async def sync_lock_sessions(
    db_session: DbSession, caller: PhoneCallerIncludingRemoved, body: SyncRequest, now: Now
) -> SyncResponse:
    """Upload sessions with their original times. Repeating an upload is safe."""
    return await sync.sync_lock_sessions(db_session, caller, body.sessions, now)


@router.get("/sessions")
async def list_own_lock_sessions(
    db_session: DbSession, caller: MemberCaller, query: Annotated[HistoryQuery, Query()]
) -> HistoryPage:
    """List the caller's ended sessions, newest first."""
    return await history.list_own_lock_sessions(db_session, caller, query)

from typing import Annotated

from fastapi import APIRouter, Query
from sse_starlette import EventSourceResponse

from hushblock.auth.dependencies import StaffOrAdminCaller
from hushblock.dependencies import DbSession, Now
from hushblock.events.dependencies import PING_INTERVAL_SECONDS, CurrentEventBroker
from hushblock.live_locks import filters, service
from hushblock.live_locks.schemas import LiveLockFilters, LiveLocksPage, LiveLocksQuery
from hushblock.live_locks.stream import create_ping_event, generate_change_events

router = APIRouter(tags=["live_locks"])


@router.get("/admin/live-locks")
async def list_live_locks(
    db_session: DbSession,
    caller: StaffOrAdminCaller,
    query: Annotated[LiveLocksQuery, Query()],
    now: Now,
) -> LiveLocksPage:
    """List active locks or, for a roster or a family, everyone's status."""
    return await service.list_live_locks(db_session, caller, query, now)


@router.get("/admin/live-locks/filters")
async def list_live_lock_filters(
    db_session: DbSession, caller: StaffOrAdminCaller
) -> LiveLockFilters:
    """List the caller's rosters, and the blocks that are active or still have a lock."""
    return await filters.list_live_lock_filters(db_session, caller)


@router.get("/admin/live-locks/stream", response_class=EventSourceResponse)
async def stream_live_lock_events(
    broker: CurrentEventBroker, caller: StaffOrAdminCaller
) -> EventSourceResponse:
    """Send a `change` event on connecting, then at most once a second while locks change."""
    return EventSourceResponse(
        generate_change_events(broker, caller.organisation_id),
        ping=PING_INTERVAL_SECONDS,
        ping_message_factory=create_ping_event,
    )

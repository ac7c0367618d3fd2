from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sse_starlette import EventSourceResponse

from hushblock.auth.dependencies import DeviceCaller, PhoneCaller, StaffOrAdminCaller
from hushblock.dependencies import PHONE_REQUEST_QUEUE, DbSession, Now
from hushblock.events.dependencies import PING_INTERVAL_SECONDS, CurrentEventBroker
from hushblock.releases import bulk, delivery, service
from hushblock.releases.schemas import (
    BulkReleaseCreate,
    BulkReleaseProgress,
    PendingReleases,
    PendingReleasesQuery,
    ReleaseAcknowledgement,
)
from hushblock.releases.stream import generate_release_events

router = APIRouter(tags=["releases"])


@router.get("/releases/pending", dependencies=[PHONE_REQUEST_QUEUE])
async def list_pending_releases(
    db_session: DbSession,
    caller: PhoneCaller,
    query: Annotated[PendingReleasesQuery, Query()],
    now: Now,
) -> PendingReleases:
    """List the releases of the caller's active locks.

    Records the last contact of the device, unless a release of `activeSessionId` is pending.
    """
    return await delivery.list_pending_releases(db_session, caller, query, now)


@router.post(
    "/releases/acknowledge", status_code=HTTPStatus.NO_CONTENT, dependencies=[PHONE_REQUEST_QUEUE]
)
async def acknowledge_releases(
    db_session: DbSession, caller: PhoneCaller, body: ReleaseAcknowledgement, now: Now
) -> None:
    """Report that the phone has ended the released locks. Unknown ids are ignored."""
    await delivery.acknowledge_releases(db_session, caller, body.release_ids, now)


@router.get("/releases/stream", response_class=EventSourceResponse)
async def stream_release_events(
    broker: CurrentEventBroker, caller: DeviceCaller
) -> EventSourceResponse:
    """Send a `release` event when the device should fetch its pending releases."""
    events = generate_release_events(broker, caller)
    return EventSourceResponse(events, ping=PING_INTERVAL_SECONDS)


@router.post("/admin/sessions/{lock_session_id}/release", status_code=HTTPStatus.NO_CONTENT)
async def release_lock_session(
    db_session: DbSession, caller: StaffOrAdminCaller, lock_session_id: UUID, now: Now
) -> None:
    """Release an active lock. Repeating the request only notifies the phone again."""
    await service.release_lock_session(db_session, caller, lock_session_id, now)


@router.post("/admin/bulk-releases", status_code=HTTPStatus.CREATED)
async def release_all_locks(
    db_session: DbSession, caller: StaffOrAdminCaller, scope: BulkReleaseCreate, now: Now
) -> BulkReleaseProgress:
    """Release every lock in the scope, uploaded yet or not. Staff must name their own roster."""
    return await bulk.release_all_locks(db_session, caller, scope, now)


@router.get("/admin/bulk-releases/{bulk_release_id}")
async def get_bulk_release_progress(
    db_session: DbSession, caller: StaffOrAdminCaller, bulk_release_id: UUID
) -> BulkReleaseProgress:
    return await bulk.get_bulk_release_progress(db_session, caller, bulk_release_id)

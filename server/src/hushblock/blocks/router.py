from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Response

from hushblock.auth.dependencies import AdminCaller, MemberCaller
from hushblock.blocks import checks, queries, service
from hushblock.blocks.schemas import (
    BlockChecks,
    BlockList,
    BlockPublic,
    BlocksCreate,
    BlockTagUpdate,
    BlockUpdate,
)
from hushblock.dependencies import DbSession, Now
from hushblock.organisations.service import get_organisation

router = APIRouter(tags=["blocks"])


@router.get(
    "/blocks/checks",
    response_model=BlockChecks,
    responses={304: {"description": "`If-None-Match` holds the current ETag."}},
)
async def get_block_checks(
    db_session: DbSession,
    caller: MemberCaller,
    response: Response,
    if_none_match: Annotated[str, Header(alias="If-None-Match")] = "",
) -> BlockChecks | Response:
    """List the active blocks with everything that a phone needs to lock offline."""
    # The ETag is read before the blocks. A write in between causes one extra download, whereas
    # the other order would leave a stale list cached under the new ETag.
    organisation = await get_organisation(db_session, caller)
    etag = checks.build_block_checks_etag(organisation)
    headers = {"ETag": etag}
    # A substring test also matches the weak form, W/"...", that a compressing proxy substitutes.
    if etag in if_none_match:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    response.headers.update(headers)
    return await checks.get_block_checks(db_session, caller, organisation.timezone)


@router.get("/admin/blocks")
async def list_blocks(db_session: DbSession, caller: AdminCaller) -> BlockList:
    """List the active blocks by label, followed by the retired ones."""
    return BlockList(items=await queries.list_blocks(db_session, caller))


@router.post("/admin/blocks", status_code=HTTPStatus.CREATED)
async def create_blocks(
    db_session: DbSession, caller: AdminCaller, body: BlocksCreate, now: Now
) -> BlockList:
    """Create one block for each label, or none if any label is refused."""
    blocks = await service.create_blocks(db_session, caller, body, now)
    block_ids = [block.id for block in blocks]
    return BlockList(items=await queries.list_blocks(db_session, caller, block_ids))


@router.patch("/admin/blocks/{block_id}")
async def update_block(
    db_session: DbSession, caller: AdminCaller, block_id: UUID, body: BlockUpdate
) -> BlockPublic:
    await service.update_block(db_session, caller, block_id, body)
    return await queries.get_block(db_session, caller, block_id)


@router.post("/admin/blocks/{block_id}/retire")
async def retire_block(
    db_session: DbSession, caller: AdminCaller, block_id: UUID, now: Now
) -> BlockPublic:
    """Stop the block from starting locks. It still ends the locks that it started."""
    await service.retire_block(db_session, caller, block_id, now)
    return await queries.get_block(db_session, caller, block_id)


@router.post("/admin/blocks/{block_id}/rotate-secret")
async def rotate_block_secret(
    db_session: DbSession, caller: AdminCaller, block_id: UUID, now: Now
) -> BlockPublic:
    """Give the block a new payload. The previous one only ends the locks that it started."""
    await service.rotate_block_secret(db_session, caller, block_id, now)
    return await queries.get_block(db_session, caller, block_id)


@router.put("/admin/blocks/{block_id}/tag")
async def save_block_tag(
    db_session: DbSession, caller: AdminCaller, block_id: UUID, body: BlockTagUpdate
) -> BlockPublic:
    """Record the UID of the tag that was written last. Earlier tags keep working."""
    await service.save_block_tag(db_session, caller, block_id, body.tag_uid)
    return await queries.get_block(db_session, caller, block_id)

from collections.abc import Sequence
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.audit.models import AuditAction
from hushblock.audit.schemas import AuditDetails
from hushblock.audit.service import record_audit_entry
from hushblock.auth.caller import Caller
from hushblock.blocks.checks import invalidate_block_checks
from hushblock.blocks.models import MAX_ACTIVE_BLOCKS, Block, BlockStatus, generate_block_secret
from hushblock.blocks.schemas import BlocksCreate, BlockUpdate
from hushblock.errors import ApiError, InvalidFieldsError
from hushblock.scoping import get_in_organisation, select_in_organisation


async def create_blocks(
    db_session: AsyncSession, caller: Caller, body: BlocksCreate, now: datetime
) -> list[Block]:
    await invalidate_block_checks(db_session, caller)
    active_blocks = await list_active_blocks(db_session, caller)
    if len(active_blocks) + len(body.labels) > MAX_ACTIVE_BLOCKS:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "too_many_blocks",
            f"You can have up to {MAX_ACTIVE_BLOCKS:,} blocks. Retire some to add more.",
        )
    validate_unique_labels("labels", body.labels, active_blocks)

    blocks = [
        Block(
            organisation_id=caller.organisation_id,
            label=label,
            default_lock_minutes=body.default_lock_minutes,
            created_at=now,
        )
        for label in body.labels
    ]
    db_session.add_all(blocks)
    return blocks


async def update_block(
    db_session: AsyncSession, caller: Caller, block_id: UUID, body: BlockUpdate
) -> None:
    await invalidate_block_checks(db_session, caller)
    block = await get_active_block(db_session, caller, block_id)
    if body.label is not None:
        active_blocks = await list_active_blocks(db_session, caller)
        other_blocks = [other for other in active_blocks if other.id != block.id]
        validate_unique_labels("label", [body.label], other_blocks)
        block.label = body.label
    if "default_lock_minutes" in body.model_fields_set:
        block.default_lock_minutes = body.default_lock_minutes


async def retire_block(
    db_session: AsyncSession, caller: Caller, block_id: UUID, now: datetime
) -> None:
    await invalidate_block_checks(db_session, caller)
    block = await get_in_organisation(db_session, caller, Block, block_id)
    if block.status == BlockStatus.RETIRED:
        return
    block.status = BlockStatus.RETIRED
    details = AuditDetails(block_label=block.label)
    record_audit_entry(db_session, caller, AuditAction.BLOCK_RETIRED, now, details=details)


async def rotate_block_secret(
    db_session: AsyncSession, caller: Caller, block_id: UUID, now: datetime
) -> None:
    await invalidate_block_checks(db_session, caller)
    block = await get_active_block(db_session, caller, block_id)
    block.secret = generate_block_secret()
    # The tag still carries the previous payload, so it has to be written again.
    block.tag_uid = None
    details = AuditDetails(block_label=block.label)
    record_audit_entry(db_session, caller, AuditAction.BLOCK_SECRET_ROTATED, now, details=details)


async def save_block_tag(
    db_session: AsyncSession, caller: Caller, block_id: UUID, tag_uid: str
) -> None:
    block = await get_active_block(db_session, caller, block_id)
    block.tag_uid = tag_uid


async def list_active_blocks(db_session: AsyncSession, caller: Caller) -> Sequence[Block]:
    statement = select_in_organisation(caller, Block).where(Block.status == BlockStatus.ACTIVE)
    return (await db_session.exec(statement)).all()


async def get_active_block(db_session: AsyncSession, caller: Caller, block_id: UUID) -> Block:
    block = await get_in_organisation(db_session, caller, Block, block_id)
    reject_retired_block(block)
    return block


def reject_retired_block(block: Block) -> None:
    if block.status == BlockStatus.RETIRED:
        raise ApiError(
            HTTPStatus.CONFLICT, "block_retired", f"{block.label} is retired and can't be changed."
        )


def validate_unique_labels(
    field_name: str, new_labels: Sequence[str], other_blocks: Sequence[Block]
) -> None:
    """A member identifies the block that ends their lock by its label alone."""
    used_labels = {block.label.casefold() for block in other_blocks}
    for label in new_labels:
        if label.casefold() in used_labels:
            message = f"Another block is already called “{label}”. Give each its own label."
            raise InvalidFieldsError({field_name: message})
        used_labels.add(label.casefold())

"""Record builders that the sample school and family share."""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from pathlib import Path
from random import Random
from uuid import uuid4
from zoneinfo import ZoneInfo

from pwdlib import PasswordHash
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.models import Account
from hushblock.blocks.models import Block, BlockStatus
from hushblock.devices.models import Device
from hushblock.members.models import Member, MemberRole
from hushblock.organisations.models import Organisation, OrganisationType
from hushblock.schedules.models import Schedule

TEST_LOGINS = json.loads(Path(__file__).with_name("test-logins.json").read_text())
ANDROID_VERSIONS = [f"Android {release}" for release in range(12, 17)]
NFC_PROBABILITY = 0.85


@dataclass(frozen=True)
class SeedContext:
    db_session: AsyncSession
    # In UTC, so that adding a timedelta is exact across a daylight-saving change.
    now: datetime
    timezone: ZoneInfo
    random: Random


async def save_records(context: SeedContext, records: Sequence[SQLModel]) -> None:
    context.db_session.add_all(records)
    await context.db_session.flush()


async def create_organisation(
    context: SeedContext,
    name: str,
    organisation_type: OrganisationType,
    *,
    invite_code: str,
    age_days: int,
) -> Organisation:
    organisation = Organisation(
        name=name,
        type=organisation_type,
        timezone=context.timezone.key,
        invite_code=invite_code,
        created_at=context.now - timedelta(days=age_days),
    )
    await save_records(context, [organisation])
    return organisation


def build_login_account(organisation: Organisation, login_key: str) -> Account:
    login = TEST_LOGINS["logins"][login_key]
    return Account(
        email=login["email"],
        display_name=login["displayName"],
        password_hash=PasswordHash.recommended().hash(TEST_LOGINS["password"]),
        created_at=organisation.created_at,
    )


def build_block(
    organisation: Organisation,
    label: str,
    default_lock_minutes: int | None = None,
    status: BlockStatus = BlockStatus.ACTIVE,
) -> Block:
    return Block(
        organisation_id=organisation.id,
        label=label,
        default_lock_minutes=default_lock_minutes,
        status=status,
        created_at=organisation.created_at,
    )


def build_schedule(block: Block, weekdays: list[int], start_time: time, end_time: time) -> Schedule:
    return Schedule(
        organisation_id=block.organisation_id,
        block_id=block.id,
        weekdays=weekdays,
        start_time=start_time,
        end_time=end_time,
    )


async def create_members(
    context: SeedContext,
    organisation: Organisation,
    accounts: list[Account],
    role: MemberRole = MemberRole.MEMBER,
) -> list[Member]:
    members = [
        Member(
            organisation_id=organisation.id,
            account_id=account.id,
            email=account.email,
            display_name=account.display_name,
            role=role,
            joined_at=account.created_at,
        )
        for account in accounts
    ]
    await save_records(context, accounts)
    await save_records(context, members)
    return members


async def create_devices(context: SeedContext, members: list[Member]) -> list[Device]:
    devices = [
        Device(
            id=uuid4(),
            member_id=member.id,
            has_nfc=context.random.random() < NFC_PROBABILITY,
            platform_version=context.random.choice(ANDROID_VERSIONS),
            last_seen_at=context.now - timedelta(hours=context.random.uniform(1, 20)),
        )
        for member in members
    ]
    await save_records(context, devices)
    return devices

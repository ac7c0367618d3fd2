from datetime import time
from uuid import uuid4

from sqlmodel import select

from hushblock.auth.models import Account, AuthSession
from hushblock.auth.tokens import Audience, encode_access_token, generate_device_token, hash_token
from hushblock.blocks.models import Block
from hushblock.devices.models import Device
from hushblock.lock_sessions.models import MAX_LOCK_DURATION, LockSession
from hushblock.members.models import Member
from hushblock.organisations.models import Organisation
from hushblock.rosters.models import Roster, RosterEntry, RosterStaff
from hushblock.schedules.models import Schedule
from tests.support.clock import FAR_FUTURE


class Factory:
    """Commits rows with valid defaults. `overrides` are the model's own field names."""

    def __init__(self, context):
        self.context = context

    async def save_records(self, *records):
        async with self.context.session_factory.begin() as db_session:
            db_session.add_all(records)

    async def create_record(self, model, **values):
        record = model(**values)
        await self.save_records(record)
        return record

    async def update_record(self, record, **values):
        await self.save_records(record.sqlmodel_update(values))

    async def list_records(self, model, **filters):
        async with self.context.session_factory() as db_session:
            return list(await db_session.exec(select(model).filter_by(**filters)))

    async def get_record(self, model, **filters):
        [record] = await self.list_records(model, **filters)
        return record

    async def create_organisation(self, **overrides):
        defaults = {
            "name": "Riverside School",
            "type": "school",
            "timezone": "Europe/London",
            "created_at": self.context.clock(),
        }
        return await self.create_record(Organisation, **defaults | overrides)

    async def create_account(self, email=None, display_name="Maya Okafor", **overrides):
        return await self.create_record(
            Account,
            email=email or f"{uuid4().hex}@example.com",
            display_name=display_name,
            created_at=self.context.clock(),
            **overrides,
        )

    async def create_member(
        self, organisation, *, account=None, email=None, display_name="Maya Okafor", **overrides
    ):
        account = account or await self.create_account(email, display_name)
        defaults = {
            "organisation_id": organisation.id,
            "account_id": account.id,
            "email": account.email,
            "display_name": account.display_name,
            "joined_at": self.context.clock(),
        }
        return await self.create_record(Member, **defaults | overrides)

    async def create_device(self, member, **overrides):
        defaults = {
            "id": uuid4(),
            "member_id": member.id,
            "has_nfc": True,
            "platform_version": "15",
            "last_seen_at": self.context.clock(),
        }
        return await self.create_record(Device, **defaults | overrides)

    async def create_block(self, organisation, **overrides):
        defaults = {
            "organisation_id": organisation.id,
            "label": "Science Lab",
            "created_at": self.context.clock(),
        }
        return await self.create_record(Block, **defaults | overrides)

    async def create_schedule(self, block, **overrides):
        defaults = {
            "organisation_id": block.organisation_id,
            "block_id": block.id,
            "weekdays": [1, 2, 3, 4, 5],
            "start_time": time(9),
            "end_time": time(10),
        }
        return await self.create_record(Schedule, **defaults | overrides)

    async def create_lock_session(self, device, block, *, started_at=None, **overrides):
        started_at = started_at or self.context.clock()
        defaults = {
            "organisation_id": block.organisation_id,
            "member_id": device.member_id,
            "device_id": device.id,
            "block_id": block.id,
            "started_at": started_at,
            "hard_end_at": started_at + MAX_LOCK_DURATION,
            "start_method": "nfc",
            "end_reason": "tap" if overrides.get("ended_at") else None,
        }
        return await self.create_record(LockSession, **defaults | overrides)

    async def create_roster(self, organisation, *, name="Class 9B", emails=(), staff=()):
        roster = await self.create_record(Roster, organisation_id=organisation.id, name=name)
        entries = [
            RosterEntry(organisation_id=organisation.id, roster_id=roster.id, email=email)
            for email in emails
        ]
        assignments = [RosterStaff(roster_id=roster.id, member_id=member.id) for member in staff]
        await self.save_records(*entries, *assignments)
        return roster

    async def create_auth_session(self, account_id):
        return await self.create_record(AuthSession, account_id=account_id, expires_at=FAR_FUTURE)

    async def create_access_token(self, account_id):
        """The token stays valid however far a test advances the clock."""
        auth_session = await self.create_auth_session(account_id)
        return encode_access_token(self.context.settings, auth_session, Audience.APP, FAR_FUTURE)

    async def create_device_token(self, device):
        token = generate_device_token()
        await self.update_record(device, token_hash=hash_token(token))
        return token

from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from hushblock.auth.caller import Caller
from hushblock.auth.tokens import generate_device_token, hash_token
from hushblock.devices.models import Device
from hushblock.devices.schemas import DeviceCredentials, DeviceRegistration


async def register_device(
    db_session: AsyncSession, caller: Caller, registration: DeviceRegistration, now: datetime
) -> DeviceCredentials:
    device_token = generate_device_token()
    values = {
        "has_nfc": registration.has_nfc,
        "platform_version": registration.platform_version,
        "token_hash": hash_token(device_token),
        "last_seen_at": now,
    }
    await db_session.exec(
        insert(Device)
        .values(id=registration.id, member_id=caller.member_id, **values)
        .on_conflict_do_update(index_elements=["id", "member_id"], set_=values)
    )
    return DeviceCredentials(device_token=device_token)

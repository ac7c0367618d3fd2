from fastapi import APIRouter

from hushblock.auth.dependencies import MemberCaller
from hushblock.dependencies import DbSession, Now
from hushblock.devices import service
from hushblock.devices.schemas import DeviceCredentials, DeviceRegistration

router = APIRouter(tags=["devices"])


@router.post("/devices")
async def register_device(
    db_session: DbSession, caller: MemberCaller, registration: DeviceRegistration, now: Now
) -> DeviceCredentials:
    """Issue the device's token. Registering again revokes the previous one."""
    return await service.register_device(db_session, caller, registration, now)
